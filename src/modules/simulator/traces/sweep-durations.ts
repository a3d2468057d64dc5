import type { SweepSpeed } from '@/storage';

export const SWEEP_DURATIONS_S: Record<SweepSpeed, number> = { slow: 20, normal: 10, fast: 5 };
