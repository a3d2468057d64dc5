import type { StoreApi } from 'zustand/vanilla';

import { type ComplicationType, type HoldKind, type Simulation, type TreatmentType } from '@/engine';
import { runInSlices } from '@/shared/run-in-slices';

import type { SessionState } from '../session/session';
import { sampleBloodGas, type BloodGas } from './blood-gas/blood-gas';
import { captureIncidentSnapshot, recordTreatment, type Incident } from './complications/incident';

/** What the Tools card shows. `outcome` follows a right treatment. */
export type ToolsPage = 'menu' | HoldKind | 'outcome';

export type ToolSheet = 'bloodGas' | 'lungProtection' | 'examination' | 'complications' | 'debrief';

export type ToolsState = Readonly<{
  /** Null while the settings are shown instead. */
  toolsPage: ToolsPage | null;
  toolSheet: ToolSheet | null;
  bloodGas: BloodGas | null;
  previousBloodGas: BloodGas | null;
  /** The latest complication, treated or not. */
  incident: Incident | null;
  /** Since the patient loaded, with or without a complication. */
  wrongTreatmentCount: number;
  isSkipping: boolean;
}>;

export type ToolCommands = Pick<Simulation, 'applyTreatment'> & {
  setToolsPage(page: ToolsPage | null): void;
  setToolSheet(sheet: ToolSheet | null): void;
  /** Requests the hold, and brings the live waveforms into view to show it. */
  requestHold(kind: HoldKind): void;
  takeBloodGas(): void;
  /** The cause stays hidden until it is treated, unless `isNamed`. Returns false while another one is untreated. */
  startComplication(type: ComplicationType, options?: { isNamed: boolean }): boolean;
  /** Advances by `SKIP_DURATION_S` without blocking a frame. Freezing or loading a patient ends it early. */
  skipTime(): void;
};

export const INITIAL_TOOLS_STATE: ToolsState = {
  toolsPage: null,
  toolSheet: null,
  bloodGas: null,
  previousBloodGas: null,
  incident: null,
  wrongTreatmentCount: 0,
  isSkipping: false,
};

export const SKIP_DURATION_S = 120;

/**
 * Each step publishes a snapshot, which must match the sample buffer, and so redraws the traces. A shorter step
 * multiplies that cost, and a longer one overruns its slice.
 */
const SKIP_STEP_S = 6;

export function createToolCommands({ getState, setState }: StoreApi<SessionState>): ToolCommands {
  function startComplication(type: ComplicationType, { isNamed } = { isNamed: false }): boolean {
    const { simulation, snapshot, toolsPage } = getState();
    if (!simulation.startComplication(type)) return false;
    setState({
      snapshot: simulation.getState(),
      incident: { type, isNamed, onset: captureIncidentSnapshot(snapshot), treatment: null, wrongTreatmentCount: 0 },
      toolsPage: toolsPage === 'outcome' ? 'menu' : toolsPage,
    });
    return true;
  }

  function applyTreatment(treatment: TreatmentType): boolean {
    const { simulation, snapshot, incident, wrongTreatmentCount } = getState();
    const isEffective = simulation.applyTreatment(treatment);
    setState({
      snapshot: simulation.getState(),
      incident: incident && recordTreatment(incident, treatment, snapshot),
      wrongTreatmentCount: wrongTreatmentCount + (isEffective ? 0 : 1),
    });
    return isEffective;
  }

  function* advanceInSteps(simulation: Simulation): Generator<void, void> {
    for (let skippedS = 0; skippedS < SKIP_DURATION_S; skippedS += SKIP_STEP_S) {
      if (getState().simulation !== simulation || getState().isFrozen) return;
      simulation.advanceSeconds(SKIP_STEP_S);
      setState({ snapshot: simulation.getState() });
      yield;
    }
  }

  return {
    startComplication,
    applyTreatment,
    setToolsPage: (toolsPage) => setState({ toolsPage }),
    setToolSheet: (toolSheet) => setState({ toolSheet }),
    requestHold(kind) {
      const { simulation } = getState();
      if (!simulation.requestHold(kind)) return;
      setState({ snapshot: simulation.getState(), view: 'ventilator', panelTab: 'waveforms', isFrozen: false });
    },
    takeBloodGas: () =>
      setState(({ simulation, bloodGas }) => ({ bloodGas: sampleBloodGas(simulation), previousBloodGas: bloodGas })),
    skipTime() {
      const { simulation, isSkipping, isFrozen } = getState();
      if (isSkipping || isFrozen) return;
      setState({ isSkipping: true });
      runInSlices(advanceInSteps(simulation), () => setState({ isSkipping: false }));
    },
  };
}
