import { create } from 'zustand';

import { createLinkScenario, type LearnTopic } from '@/content/topics';
import type { Simulation } from '@/engine';
import { useSessionState, type SimulatorSession } from '@/modules/simulator';

type LoadedLink = { topic: LearnTopic; simulation: Simulation };

const useLinkStore = create<{ link: LoadedLink | null }>(() => ({ link: null }));

export function loadTopicLink(session: SimulatorSession, topic: LearnTopic): void {
  session.loadScenario(createLinkScenario(topic));
  session.setView(topic.linkView === 'bedside' ? 'bedside' : 'ventilator');
  session.setPanelTab(topic.linkView === 'loops' ? 'loops' : 'waveforms');
  if (topic.linkComplicationType) session.startComplication(topic.linkComplicationType);
  useLinkStore.setState({ link: { topic, simulation: session.getState().simulation } });
}

/** The topic whose link the simulator is running. Any later load or reset replaces the simulation, and so ends it. */
export function useLinkedTopic(): LearnTopic | null {
  const link = useLinkStore((state) => state.link);
  return useSessionState((state) => (state.simulation === link?.simulation ? link.topic : null));
}

export function clearLinkedTopic(): void {
  useLinkStore.setState({ link: null });
}
