import { ProgressScreen } from '@/modules/progress';

import type { RouteEntry } from '../route-entry';

export const PROGRESS_ROUTES: RouteEntry[] = [
  { kind: 'tab', name: 'Progress', icon: 'chart-line', component: ProgressScreen },
];
