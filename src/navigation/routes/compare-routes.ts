import { CompareScreen } from '@/modules/compare';

import type { RouteEntry } from '../route-entry';

export const COMPARE_ROUTES: RouteEntry[] = [{ kind: 'stack', name: 'Compare', component: CompareScreen }];
