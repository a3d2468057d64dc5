import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, fontScaleLimits, SCREEN_PADDING, space, toneColors } from '@/shared/theme';

import { Icon } from './Icon';
import { IsPressSuppressedContext } from './Touchable';
import { Typography } from './Typography';

const DELETE_THRESHOLD_PT = 96;

/** Critically damped, and at rest after about 200 ms. The row reports the swipe only once it is at rest. */
const SPRING_CONFIG = { mass: 1, stiffness: 2500, damping: 100 };

type SwipeToDeleteRowProps = {
  /** Called once the row has been swiped off to the left. Offer a visible delete control as well. */
  onDelete: () => void;
  children: ReactNode;
  /** Styles the clipping container, for example with the row's corner radius. */
  style?: StyleProp<ViewStyle>;
};

export function SwipeToDeleteRow({ onDelete, children, style }: SwipeToDeleteRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleOpen(): void {
    onDelete();
    // The view outlives the swipe when the deletion fails or a list recycles it for another item.
    swipeableRef.current?.reset();
    setIsSwiping(false);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD_PT}
      animationOptions={SPRING_CONFIG}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}
      containerStyle={style}
      childrenContainerStyle={styles.content}
    >
      {/* A moving row takes no presses, which would act on an item that is being deleted. */}
      <IsPressSuppressedContext value={isSwiping}>{children}</IsPressSuppressedContext>
    </ReanimatedSwipeable>
  );
}

function renderDeleteBackground(): ReactElement {
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash-can-outline" color={colors.textOnAccent} />
      <Typography variant="detailStrong" color={colors.textOnAccent} maxFontScale={fontScaleLimits.compact}>
        Delete
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.card },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: toneColors.error.text,
  },
});
