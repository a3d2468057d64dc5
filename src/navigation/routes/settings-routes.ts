import { SettingsScreen } from '@/modules/settings';

import type { RouteEntry } from '../route-entry';

export const SETTINGS_ROUTES: RouteEntry[] = [{ kind: 'stack', name: 'Settings', component: SettingsScreen }];
