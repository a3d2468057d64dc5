import type { RouteEntry } from '../route-entry';

export const TUTORIALS_ROUTES: RouteEntry[] = [];
