import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxWidths, SCREEN_PADDING, space } from '@/shared/theme';

type ScreenProps = {
  children: ReactNode;
  /** Pinned above the content, at the full width of the display. */
  header?: ReactNode;
  /** Pinned below the content, on a white bar. */
  footer?: ReactNode;
  /** Puts the children in a padded, spaced ScrollView. Otherwise they fill the screen with no padding. */
  isScrollable?: boolean;
  /** Removes the limit on the content width, for screens with an instrument panel. */
  isFullWidth?: boolean;
};

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = isFullWidth ? null : styles.column;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.fill, sideInsets]}>
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, column, { paddingBottom: contentBottomInset + space.xl }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column, { marginBottom: contentBottomInset }]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={[styles.footerBar, sideInsets, { paddingBottom: Math.max(bottomInset, space.md) }]}>
          <View style={[styles.footer, column]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: maxWidths.content, alignSelf: 'center' },
  scrollContent: { gap: space.md, paddingHorizontal: SCREEN_PADDING, paddingTop: space.lg },
  footerBar: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: SCREEN_PADDING },
});
