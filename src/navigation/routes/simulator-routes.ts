import type { RouteEntry } from '../route-entry';

export const SIMULATOR_ROUTES: RouteEntry[] = [];
