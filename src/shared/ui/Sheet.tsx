import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fontScaleLimits, SCREEN_PADDING, space } from '@/shared/theme';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useIsWindowShort } from './use-window-size-class';

type SheetProps = {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap on the scrim, and Android's back button. */
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /**
   * Replaces the padded, scrolling body with an unpadded one of this height, for a list that scrolls by itself.
   * The body shrinks where the display is shorter.
   */
  bodyHeight?: number;
};

/**
 * Hides while its screen is unfocused or a later modal is open, and then returns. Hiding unmounts the children, so
 * state that must survive belongs in the component that renders the Sheet.
 */
export function Sheet({ isOpen, title, subtitle, onClose, children, footer, bodyHeight }: SheetProps): ReactElement {
  const isScreenFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isWindowShort = useIsWindowShort();
  const insets = useSafeAreaInsets();
  const isScrollable = bodyHeight === undefined;
  // In a short window the header and footer alone fill the space above the keyboard.
  const isCompact = isScrollable && isKeyboardVisible && isWindowShort;
  // Without a footer the body scrolls beneath the system bar, instead of being cut off above it.
  const scrollInset = isScrollable && !footer ? insets.bottom : 0;

  return (
    <ModalLayer isOpen={isOpen && isScreenFocused} label={title} placement="bottom" onClose={onClose}>
      <View style={[styles.header, isCompact && styles.hidden]}>
        <View style={styles.titles}>
          <Typography role="heading" variant="heading" maxFontScale={fontScaleLimits.compact}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="detail" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
              {subtitle}
            </Typography>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={[styles.main, isCompact && styles.compactMain, { paddingBottom: insets.bottom - scrollInset }]}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={!isCompact && styles.scrollBody}
            contentContainerStyle={[styles.scrollContent, { paddingBottom: space.lg + scrollInset }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixedBody, { height: bodyHeight }]}>{children}</View>
        )}
        {footer ? <View style={isCompact ? styles.compactFooter : styles.footer}>{footer}</View> : null}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingTop: space.lg,
    paddingLeft: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  hidden: { display: 'none' },
  main: { flexShrink: 1 },
  compactMain: { flexDirection: 'row' },
  titles: { flex: 1 },
  scrollBody: { flexGrow: 0 },
  scrollContent: { gap: space.md, paddingHorizontal: SCREEN_PADDING, paddingTop: space.lg },
  fixedBody: { flexShrink: 1 },
  compactFooter: { justifyContent: 'center', gap: space.sm, width: '40%', paddingRight: SCREEN_PADDING },
  footer: {
    gap: space.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
