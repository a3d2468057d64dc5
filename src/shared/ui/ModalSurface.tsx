import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, maxWidths, radii, space } from '@/shared/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useTransitionProgress } from './use-transition-progress';

export type ModalSurfaceProps = {
  isOpen: boolean;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
};

/**
 * The scrim and the moving surface of a modal, kept above the keyboard and inside the safe area. A `bottom` surface
 * reaches the edge of the display, so its children apply the bottom inset.
 */
export function ModalSurface({ isOpen, placement, onClose, children }: ModalSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(isOpen);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` as const }],
  }));

  const surfaceStyles = {
    bottom: [styles.bottomSurface, slideStyle],
    center: [styles.centerSurface, { marginBottom: insets.bottom + space.md }, fadeStyle],
  };
  const safeArea = { marginTop: insets.top + space.md, marginLeft: insets.left, marginRight: insets.right };

  return (
    // `onAccessibilityEscape` does not stop a view from being flattened, which would discard the handler.
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.root, !isOpen && styles.inert]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable testID="modal-scrim" accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      {/*
        An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding. The offset lets
        the keyboard cover the bottom inset, which the content already leaves empty.
      */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.layer}>
        <View style={[styles.layer, styles[placement], safeArea]}>
          <Animated.View style={[styles.surface, surfaceStyles[placement], !isOpen && styles.inert]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: space.xl },
  surface: { flexShrink: 1, width: '100%', alignSelf: 'center', overflow: 'hidden' },
  bottomSurface: {
    maxWidth: maxWidths.sheet,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  centerSurface: { maxWidth: maxWidths.dialog, borderRadius: radii.hero, backgroundColor: colors.card },
});
