export { TutorialRunnerScreen } from './screens/TutorialRunnerScreen';
export { TutorialsScreen } from './screens/TutorialsScreen';
