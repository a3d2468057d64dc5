import { colors } from '@/shared/theme';

import type { Pair } from '../sides';

/** For light surfaces. */
export const SIDE_COLORS: Pair<string> = { A: colors.accent, B: colors.comparison };
