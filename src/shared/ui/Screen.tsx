import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxWidths, SCREEN_PADDING, space } from '@/shared/theme';

type ScreenProps = {
  children: ReactNode;
  /** Pinned above the content, at the full width of the display. */
  header?: ReactNode;
  /** Pinned below the content, on a white bar. */
  footer?: ReactNode;
  /** Puts the children in a padded, spaced ScrollView. Otherwise they scroll by themselves: see `useScrollContentStyle`. */
  isScrollable?: boolean;
  /** For an instrument panel and its controls, which fill the safe area instead of scrolling in a column. */
  isFullWidth?: boolean;
};

function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : bottom;
}

/**
 * The `contentContainerStyle` of a list that fills a Screen. The list itself spans the display, so that a swipe in a
 * tablet's margins scrolls it and its rows pass beneath the system bar.
 */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  return [styles.column, { paddingTop: space.lg, paddingBottom: useBottomInset() + space.xl }];
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const scrollContentStyle = useScrollContentStyle();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header ? <View style={[styles.headerBar, sideInsets]}>{header}</View> : null}
      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              scrollContentStyle,
              styles.spacedContent,
              footer ? styles.contentAboveFooter : null,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, isFullWidth && { marginBottom: bottomInset }]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.footerBar, sideInsets, { paddingBottom: Math.max(bottomInset, space.md) }]}>
          <View style={[styles.footer, styles.column]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: maxWidths.content, alignSelf: 'center', paddingHorizontal: SCREEN_PADDING },
  spacedContent: { gap: space.md },
  contentAboveFooter: { paddingBottom: space.xl },
  headerBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  footerBar: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: space.sm },
});
