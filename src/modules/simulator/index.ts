export { SimulatorWorkspace } from './components/SimulatorWorkspace';
export { ToolbarButton } from './components/ToolbarButton';
export { getTraceTabs } from './components/trace-tabs';
export { useWorkspaceLayout } from './components/use-workspace-layout';
export { SettingsCard } from './controls/SettingsCard';
export { SimulatorScreen } from './screens/SimulatorScreen';
export { createSimulatorSession, type SimulatorSession } from './session/session';
export { MainSessionProvider, SessionProvider, useSession, useSessionState } from './session/SessionProvider';
export { SWEEP_DURATIONS_S } from './traces/sweep-durations';
