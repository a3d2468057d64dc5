import type { RouteEntry } from '../route-entry';

export const COMPARE_ROUTES: RouteEntry[] = [];
