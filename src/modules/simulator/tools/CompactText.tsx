import type { ReactElement } from 'react';

import { fontScaleLimits } from '@/shared/theme';
import { Typography, type TypographyProps } from '@/shared/ui/Typography';

/** Text in a card or table whose columns cannot reflow. */
export function CompactText(props: TypographyProps): ReactElement {
  return <Typography variant="caption" maxFontScale={fontScaleLimits.compact} {...props} />;
}
