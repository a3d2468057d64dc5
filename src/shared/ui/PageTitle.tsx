import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, fontScaleLimits } from '@/shared/theme';

import { Typography } from './Typography';

type PageTitleProps = { title: string; subtitle?: string };

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
  return (
    <View>
      <Typography role="heading" variant="title" maxFontScale={fontScaleLimits.title}>
        {title}
      </Typography>
      {subtitle ? <Typography color={colors.textSecondary}>{subtitle}</Typography> : null}
    </View>
  );
}
