import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, fontScaleLimits, MIN_TOUCH_TARGET, radii } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

/** Applies until the row is measured: its width on a 360 pt phone. */
const INITIAL_VISIBLE_WIDTH_PT = 281;

type ScrollingTileRowProps = {
  /** The number of tiles beyond the edge while the row is at its start. */
  hiddenTileCount: number;
  /** Receives the width that is visible at once. */
  children: (visibleWidth: number) => ReactNode;
};

/** Comes to rest only at either end, so that no value is half shown. A button scrolls it to the other end. */
export function ScrollingTileRow({ hiddenTileCount, children }: ScrollingTileRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(INITIAL_VISIBLE_WIDTH_PT);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isMotionReduced = useReducedMotion();
  const endOffset = contentWidth - visibleWidth;

  function handleContentResize(width: number): void {
    setContentWidth(width);
    // A rotation moves the end.
    if (isAtEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToOffsets={[0, endOffset]}
        decelerationRate="fast"
        scrollEventThrottle={16}
        // A hidden row measures zero.
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width || visibleWidth)}
        onContentSizeChange={handleContentResize}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.x > endOffset / 2)}
      >
        {children(visibleWidth)}
      </ScrollView>
      <Touchable
        aria-label={isAtEnd ? 'Back to the first settings' : `${hiddenTileCount} more settings`}
        onPress={() => scrollViewRef.current?.scrollTo({ x: isAtEnd ? 0 : endOffset, animated: !isMotionReduced })}
        style={styles.button}
      >
        <Icon name={isAtEnd ? 'chevron-left' : 'chevron-right'} />
        <FittedText variant="tabLabel" color={colors.accent} maxFontScale={fontScaleLimits.dense}>
          {isAtEnd ? 'Back' : `${hiddenTileCount} more`}
        </FittedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  button: {
    width: MIN_TOUCH_TARGET,
    margin: 1,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
