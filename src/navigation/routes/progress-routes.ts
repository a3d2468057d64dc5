import type { RouteEntry } from '../route-entry';

export const PROGRESS_ROUTES: RouteEntry[] = [];
