export type { TargetAssessment, TargetStatus } from './assessment';
export * from './effects';
export { getForecastSteps } from './forecast';
export * from './observation';
export * from './run';
export * from './scoring';
export * from './text';
