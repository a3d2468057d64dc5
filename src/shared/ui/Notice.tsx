import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, toneColors, type Tone } from '@/shared/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';
import { Typography } from './Typography';
import { useAnnouncement } from './use-announcement';

type NoticeProps = {
  message: string;
  /** Bold words that open the message. */
  title?: string;
  /** An `error` notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  /** Pass `fontScaleLimits.compact` where the notice is pinned over scrolling content. */
  maxFontScale?: number;
};

export function Notice({ message, title, tone = 'neutral', icon, action, maxFontScale }: NoticeProps): ReactElement {
  const { text, fill } = toneColors[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].join(' ').trim() : null);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={20} color={text} />}
      <Typography
        role={isError ? 'alert' : undefined}
        variant="detail"
        color={text}
        maxFontScale={maxFontScale}
        style={styles.message}
      >
        {title ? (
          <Typography variant="detailStrong" color={text} maxFontScale={maxFontScale}>
            {title}{' '}
          </Typography>
        ) : null}
        {message}
      </Typography>
      {action && <InlineAction {...action} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: space.md },
});
