import { DEFAULT_ALARM_LIMITS } from '@/engine';
import type { Attempt, Preset } from '@/storage';

const DEFAULT_TIMESTAMP = '2027-01-05T18:05:00.000Z';
const HOUR_MS = 3_600_000;

export function createPreset(overrides: Partial<Preset> = {}): Preset {
  return {
    id: 'preset-1',
    name: 'ARDS low VT',
    patientId: 'ards',
    settings: {
      mode: 'VCV',
      tidalVolumeMl: 380,
      rateBpm: 26,
      inspTimeS: 0.8,
      peepCmH2O: 12,
      fio2: 0.6,
      triggerFlowLpm: 2,
    },
    alarmLimits: { ...DEFAULT_ALARM_LIMITS, lowSpo2Percent: 88 },
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function createAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: 'attempt-1',
    tutorialId: 'tutorial-1',
    startedAt: DEFAULT_TIMESTAMP,
    finishedAt: DEFAULT_TIMESTAMP,
    stepScores: [20, 10, 20],
    totalScore: 83,
    status: 'completed',
    ...overrides,
  };
}

/** For building a newest-first list from its indices. */
export function createTimestamp(hoursEarlier: number) {
  return new Date(Date.parse(DEFAULT_TIMESTAMP) - hoursEarlier * HOUR_MS).toISOString();
}
