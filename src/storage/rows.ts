import type { SqlParameter, SqlRow } from './database';
import { parseJson } from './parse-json';
import { attemptSchema, presetSchema, type Attempt, type Preset } from './records';

export function serializePreset(preset: Preset): Record<string, SqlParameter> {
  return {
    id: preset.id,
    name: preset.name,
    patient_id: preset.patientId,
    settings: JSON.stringify(preset.settings),
    alarm_limits: JSON.stringify(preset.alarmLimits),
    created_at: preset.createdAt,
    updated_at: preset.updatedAt,
  };
}

/** Returns undefined if `row` fails validation. */
export function parsePresetRow(row: SqlRow): Preset | undefined {
  return presetSchema.safeParse({
    id: row.id,
    name: row.name,
    patientId: row.patient_id,
    settings: parseJson(row.settings),
    alarmLimits: parseJson(row.alarm_limits),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  }).data;
}

export function serializeAttempt(attempt: Attempt): Record<string, SqlParameter> {
  return {
    id: attempt.id,
    tutorial_id: attempt.tutorialId,
    started_at: attempt.startedAt,
    finished_at: attempt.finishedAt ?? null,
    step_scores: JSON.stringify(attempt.stepScores),
    total_score: attempt.totalScore,
    status: attempt.status,
  };
}

/** Returns undefined if `row` fails validation. */
export function parseAttemptRow(row: SqlRow): Attempt | undefined {
  return attemptSchema.safeParse({
    id: row.id,
    tutorialId: row.tutorial_id,
    startedAt: row.started_at,
    finishedAt: row.finished_at ?? undefined,
    stepScores: parseJson(row.step_scores),
    totalScore: row.total_score,
    status: row.status,
  }).data;
}
