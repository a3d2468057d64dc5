import { ArticleScreen, LearnScreen } from '@/modules/learn';

import type { RouteEntry } from '../route-entry';

export const LEARN_ROUTES: RouteEntry[] = [
  { kind: 'tab', name: 'Learn', icon: 'book-open-variant', component: LearnScreen },
  { kind: 'stack', name: 'Article', component: ArticleScreen },
];
