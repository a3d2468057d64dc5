import type { AlarmType } from '@/engine';

import apnoeaAlarm from './apnoea-alarm.json';
import aprv from './aprv.json';
import asynchrony from './asynchrony.json';
import autoPeep from './auto-peep.json';
import autoPeepAlarm from './auto-peep-alarm.json';
import breathPhases from './breath-phases.json';
import capnogram from './capnogram.json';
import disconnectAlarm from './disconnect-alarm.json';
import flowVolumeLoop from './flow-volume-loop.json';
import highEtco2Alarm from './high-etco2-alarm.json';
import highPressureAlarm from './high-pressure-alarm.json';
import highVtAlarm from './high-vt-alarm.json';
import lowSpo2Alarm from './low-spo2-alarm.json';
import lowVtAlarm from './low-vt-alarm.json';
import pcv from './pcv.json';
import peakAndPlateau from './peak-and-plateau.json';
import peepAndOxygenation from './peep-and-oxygenation.json';
import pressureAndCirculation from './pressure-and-circulation.json';
import pressureFlowVolume from './pressure-flow-volume.json';
import pressureVolumeLoop from './pressure-volume-loop.json';
import prvc from './prvc.json';
import psv from './psv.json';
import type { LearnTopic, TopicGroup } from './schema';
import simv from './simv.json';
import suddenDeterioration from './sudden-deterioration.json';
import timeConstants from './time-constants.json';
import vcv from './vcv.json';
import ventilationAndCo2 from './ventilation-and-co2.json';

export { ABBREVIATIONS } from './abbreviations';
export { createLinkScenario } from './link-scenario';
export type * from './schema';

/** In display order. */
export const TOPIC_GROUP_TITLES: Record<TopicGroup, string> = {
  modes: 'Modes',
  waveforms: 'Waveforms',
  alarms: 'Alarms',
};

/** In reading order. The tests parse every file with `learnTopicSchema`, which keeps that cost out of app start-up. */
export const TOPICS = [
  breathPhases,
  vcv,
  pcv,
  prvc,
  simv,
  psv,
  aprv,
  pressureFlowVolume,
  peakAndPlateau,
  timeConstants,
  autoPeep,
  pressureVolumeLoop,
  flowVolumeLoop,
  asynchrony,
  capnogram,
  peepAndOxygenation,
  ventilationAndCo2,
  pressureAndCirculation,
  highPressureAlarm,
  lowVtAlarm,
  highVtAlarm,
  apnoeaAlarm,
  lowSpo2Alarm,
  highEtco2Alarm,
  autoPeepAlarm,
  disconnectAlarm,
  suddenDeterioration,
] as readonly LearnTopic[];

export const ALARM_TOPIC_IDS: Record<AlarmType, string> = {
  highPressure: highPressureAlarm.id,
  lowVt: lowVtAlarm.id,
  highVt: highVtAlarm.id,
  apnoea: apnoeaAlarm.id,
  lowSpo2: lowSpo2Alarm.id,
  highEtco2: highEtco2Alarm.id,
  autoPeep: autoPeepAlarm.id,
  disconnect: disconnectAlarm.id,
};

export function getTopic(topicId: string): LearnTopic {
  const topic = TOPICS.find(({ id }) => id === topicId);
  if (topic === undefined) throw new RangeError(`Unknown topicId "${topicId}"`);
  return topic;
}
