import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fontScaleLimits } from '@/shared/theme';

import { Typography } from './Typography';

export type PageTitleProps = { title: string; subtitle?: string; style?: StyleProp<ViewStyle> };

export function PageTitle({ title, subtitle, style }: PageTitleProps): ReactElement {
  return (
    <View style={style}>
      <Typography role="heading" variant="title" maxFontScale={fontScaleLimits.title}>
        {title}
      </Typography>
      {subtitle ? <Typography color={colors.textSecondary}>{subtitle}</Typography> : null}
    </View>
  );
}
