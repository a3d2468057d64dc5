export { SimulatorWorkspace } from './components/SimulatorWorkspace';
export { useOpenTopic } from './components/use-open-topic';
export { useReadout, type ReadoutDisplay } from './components/use-readout';
export { SettingsCard } from './controls/SettingsCard';
export { SimulatorScreen } from './screens/SimulatorScreen';
export { createSimulatorSession } from './session/session';
export type { PanelTab, SessionState, SimulatorSession, SimulatorView } from './session/session';
export { MainSessionProvider, SessionProvider, useSession, useSessionState } from './session/SessionProvider';
export { SWEEP_DURATIONS_S } from './traces/sweep-durations';
