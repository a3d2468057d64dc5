import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, fontScaleLimits, maxWidths, panelColors, radii, shadows, space } from '@/shared/theme';

import type { ButtonAction } from './Button';
import { InlineAction } from './InlineAction';
import { Typography } from './Typography';
import { useAnnouncement } from './use-announcement';
import { useTransitionProgress } from './use-transition-progress';
import { useIsWindowShort } from './use-window-size-class';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
/** A screen reader reaches the action only after the rows that precede it. */
const SCREEN_READER_ACTION_TIMEOUT_MS = 60_000;

type SnackbarProps = {
  message: string;
  action?: ButtonAction;
  /** Called on timeout; the caller then unmounts the Snackbar. A new `message` or `key` restarts the timeout. */
  onDismiss: () => void;
  /** `top` covers the header of a screen whose stepper is at the bottom. */
  edge?: 'top' | 'bottom';
};

/** Overlays an edge of its parent: a screen, or a sheet's fixed body. */
export function Snackbar({ message, action, onDismiss, edge = 'bottom' }: SnackbarProps): ReactElement {
  const progress = useTransitionProgress(true);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const isHeaderBesidePanel = useIsWindowShort() && edge === 'top';
  useAnnouncement(message);

  const [actionTimeoutMs, setActionTimeoutMs] = useState(ACTION_TIMEOUT_MS);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isEnabled) setActionTimeoutMs(SCREEN_READER_ACTION_TIMEOUT_MS);
    });
  }, []);

  const timeoutMs = action ? actionTimeoutMs : MESSAGE_TIMEOUT_MS;
  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [message, timeoutMs]);

  return (
    <View style={[styles.frame, styles[edge], isHeaderBesidePanel && styles.trailingHalf]}>
      <Animated.View style={[styles.snackbar, !action && styles.inert, fadeStyle]}>
        <Typography
          role="status"
          variant="detailMedium"
          color={panelColors.text}
          maxFontScale={fontScaleLimits.compact}
          style={styles.message}
        >
          {message}
        </Typography>
        {action && <InlineAction {...action} color={colors.accentBorder} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  snackbar: {
    width: '100%',
    maxWidth: maxWidths.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    backgroundColor: panelColors.selected,
    boxShadow: shadows.floating,
  },
  // As wide as the header that it covers.
  top: { top: 2, left: space.sm, right: space.sm },
  bottom: { bottom: space.md },
  trailingHalf: { left: '50%', marginLeft: space.lg },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: space.md },
});
