import type { ReactElement, ReactNode } from 'react';

import { useRootNavigation } from '@/shared/routes';
import { fontScaleLimits } from '@/shared/theme';

import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

type StackHeaderProps = {
  title: string;
  /** Usually an IconButton. */
  action?: ReactNode;
};

export function StackHeader({ title, action }: StackHeaderProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <HeaderBar
      leading={<IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />}
      trailing={action}
    >
      <Typography role="heading" variant="heading" numberOfLines={1} maxFontScale={fontScaleLimits.compact}>
        {title}
      </Typography>
    </HeaderBar>
  );
}
