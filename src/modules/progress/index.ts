export { StepResultList } from './components/StepResultList';
export { computeBestScores } from './progress-summary';
export { ProgressScreen } from './screens/ProgressScreen';
