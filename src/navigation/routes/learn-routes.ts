import type { RouteEntry } from '../route-entry';

export const LEARN_ROUTES: RouteEntry[] = [];
