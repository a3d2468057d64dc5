import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExplainedMetricKey } from '@/content/readouts';
import { createScenario, loadSimulation, type Scenario, type SimState, type Simulation } from '@/engine';
import type { BreathSamples } from '@/shared/charts/breath-loops';

import { createToolCommands, INITIAL_TOOLS_STATE, type ToolCommands, type ToolsState } from '../tools/tools-state';

export type SimulatorView = 'ventilator' | 'bedside';

export type PanelTab = 'waveforms' | 'loops' | 'trends';

export type SessionState = Readonly<{
  /** Mutable, so never read it during render. Replaced on load and on reset. */
  simulation: Simulation;
  /** Replaced by every command, which is ten times a second while running. Select its fields, not the whole. */
  snapshot: SimState;
  view: SimulatorView;
  panelTab: PanelTab;
  isFrozen: boolean;
  /** The controller is advancing the simulation in real time. */
  isRunning: boolean;
  isEffortOverlayVisible: boolean;
  /** A breath held on the loops while the settings change. */
  referenceLoop: BreathSamples | null;
  isAlarmSheetOpen: boolean;
  /** The readout whose explanation sheet is open. */
  explainedMetric: ExplainedMetricKey | null;
}> &
  ToolsState;

type EngineCommands = Pick<Simulation, 'advanceTicks' | 'applySettings' | 'applyAlarmLimits' | 'silenceAlarms'>;

/** A read-only zustand store and the commands that change it. */
export type SimulatorSession = Omit<StoreApi<SessionState>, 'setState'> &
  EngineCommands &
  ToolCommands & {
    /** Starts `scenario` at steady state, unfrozen and with no sheet open. Throws a RangeError if it is invalid. */
    loadScenario(scenario: Scenario): void;
    /** Loads the current patient on default settings and alarm limits. */
    resetPatient(): void;
    setView(view: SimulatorView): void;
    setPanelTab(panelTab: PanelTab): void;
    setFrozen(isFrozen: boolean): void;
    /** For the controller only. */
    setRunning(isRunning: boolean): void;
    setEffortOverlayVisible(isVisible: boolean): void;
    setReferenceLoop(loop: BreathSamples | null): void;
    setAlarmSheetOpen(isOpen: boolean): void;
    setExplainedMetric(metric: ExplainedMetricKey | null): void;
  };

type LoadedState = Omit<SessionState, 'view' | 'panelTab' | 'isRunning' | 'isEffortOverlayVisible'>;

function createLoadedState(scenario: Scenario): LoadedState {
  const simulation = loadSimulation(scenario, { hasBedsideSignals: true });
  return {
    ...INITIAL_TOOLS_STATE,
    simulation,
    snapshot: simulation.getState(),
    isFrozen: false,
    referenceLoop: null,
    isAlarmSheetOpen: false,
    explainedMetric: null,
  };
}

export function createSimulatorSession(initialScenario: Scenario): SimulatorSession {
  const { setState, ...store } = createStore<SessionState>(() => ({
    ...createLoadedState(initialScenario),
    view: 'ventilator',
    panelTab: 'waveforms',
    isRunning: false,
    isEffortOverlayVisible: false,
  }));

  function runCommand<Result>(command: (simulation: Simulation) => Result): Result {
    const { simulation } = store.getState();
    const result = command(simulation);
    setState({ snapshot: simulation.getState() });
    return result;
  }

  function loadScenario(scenario: Scenario): void {
    setState(createLoadedState(scenario));
  }

  return {
    ...store,
    ...createToolCommands({ ...store, setState }),
    loadScenario,
    resetPatient: () => loadScenario(createScenario(store.getState().snapshot.scenario.patient)),
    advanceTicks: (tickCount) => runCommand((simulation) => simulation.advanceTicks(tickCount)),
    applySettings: (changes) => runCommand((simulation) => simulation.applySettings(changes)),
    applyAlarmLimits: (changes) => runCommand((simulation) => simulation.applyAlarmLimits(changes)),
    silenceAlarms: () => runCommand((simulation) => simulation.silenceAlarms()),
    setView: (view) => setState({ view }),
    setPanelTab: (panelTab) => setState({ panelTab }),
    setFrozen: (isFrozen) => setState({ isFrozen }),
    setRunning: (isRunning) => setState({ isRunning }),
    setEffortOverlayVisible: (isEffortOverlayVisible) => setState({ isEffortOverlayVisible }),
    setReferenceLoop: (referenceLoop) => setState({ referenceLoop }),
    setAlarmSheetOpen: (isAlarmSheetOpen) => setState({ isAlarmSheetOpen }),
    setExplainedMetric: (explainedMetric) => setState({ explainedMetric }),
  };
}
