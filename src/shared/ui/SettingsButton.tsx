import type { ReactElement } from 'react';

import { useRootNavigation } from '@/shared/routes';

import { IconButton } from './IconButton';

export function SettingsButton(): ReactElement {
  const navigation = useRootNavigation();

  return <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />;
}
