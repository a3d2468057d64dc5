import type { ComponentType } from 'react';

import type { HomeTabParams, RootScreenProps, RootStackParams } from '@/shared/routes';
import type { IconName } from '@/shared/ui/Icon';

export type TabEntry = { kind: 'tab'; name: keyof HomeTabParams; icon: IconName; component: ComponentType };

type StackRouteName = Exclude<keyof RootStackParams, 'Home'>;

/** Distributes over `Name`, so that each component is checked against the params of its own route. */
export type StackEntry<Name extends StackRouteName = StackRouteName> = {
  [RouteName in Name]: { kind: 'stack'; name: RouteName; component: ComponentType<RootScreenProps<RouteName>> };
}[Name];

export type RouteEntry = TabEntry | StackEntry;
