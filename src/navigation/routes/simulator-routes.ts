import { SimulatorScreen } from '@/modules/simulator';

import type { RouteEntry } from '../route-entry';

export const SIMULATOR_ROUTES: RouteEntry[] = [
  { kind: 'tab', name: 'Simulator', icon: 'pulse', component: SimulatorScreen },
];
