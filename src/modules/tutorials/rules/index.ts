export type { TargetAssessment, TargetStatus } from './assessment';
export * from './effects';
export * from './observation';
export * from './run';
export * from './scoring';
export * from './text';
