import { TutorialRunnerScreen, TutorialsScreen } from '@/modules/tutorials';

import type { RouteEntry } from '../route-entry';

export const TUTORIALS_ROUTES: RouteEntry[] = [
  { kind: 'tab', name: 'Tutorials', icon: 'school', component: TutorialsScreen },
  { kind: 'stack', name: 'TutorialRunner', component: TutorialRunnerScreen },
];
