export { DisclaimerGate } from './components/DisclaimerGate';
export { DisclaimerStatements } from './components/DisclaimerStatements';
