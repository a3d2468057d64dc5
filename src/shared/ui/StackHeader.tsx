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

  function leaveScreen(): void {
    // A second tap during the transition would pop the screen beneath as well.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <HeaderBar leading={<IconButton icon="chevron-left" label="Back" onPress={leaveScreen} />} trailing={action}>
      <Typography role="heading" variant="heading" numberOfLines={1} maxFontScale={fontScaleLimits.compact}>
        {title}
      </Typography>
    </HeaderBar>
  );
}
