import type { ReactElement } from 'react';

import { fontScaleLimits } from '@/shared/theme';

import { BrandMark } from './BrandMark';
import { HeaderBar } from './HeaderBar';
import { SettingsButton } from './SettingsButton';
import { Typography } from './Typography';

export function TabHeader(): ReactElement {
  return (
    <HeaderBar trailing={<SettingsButton />}>
      <BrandMark size={26} />
      <Typography variant="brand" maxFontScale={fontScaleLimits.compact}>
        Bellows
      </Typography>
    </HeaderBar>
  );
}
