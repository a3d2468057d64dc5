import { HOLD_DURATION_S, type HoldKind, type HoldStatus } from '@/engine';

import type { HoldResult } from './hold-rows';

export type StatusText = { title: string; detail: string };

export const HOLD_NAMES: Record<HoldKind, string> = {
  inspiratory: 'Inspiratory hold',
  expiratory: 'Expiratory hold',
};

const HOLDING_TITLE = `Holding for ${HOLD_DURATION_S} seconds`;

export const HOLD_STAGE_TEXTS: Record<HoldKind, Record<HoldStatus['stage'], StatusText>> = {
  inspiratory: {
    waiting: { title: 'Waiting for a full breath', detail: 'Both valves will close at the end of inspiration.' },
    holding: { title: HOLDING_TITLE, detail: 'Flow has stopped. Watch the pressure settle on its plateau.' },
  },
  expiratory: {
    waiting: { title: 'Waiting for expiration to end', detail: 'Both valves will close just before the next breath.' },
    holding: { title: HOLDING_TITLE, detail: 'Flow has stopped. Any trapped gas lifts the pressure above set PEEP.' },
  },
};

export const HOLD_IDLE_TEXT: StatusText = {
  title: 'No result yet',
  detail: 'Press Hold and watch the pressure trace.',
};

export const HOLD_PAUSED_TEXT: StatusText = {
  title: 'Paused',
  detail: 'The hold will go on when the traces move again.',
};

export const HOLD_UNAVAILABLE_TEXT: StatusText = {
  title: 'Nothing to hold',
  detail: 'The ventilator senses no pressure in the circuit.',
};

/** These describe the trace and never name a complication, which may be hidden. */
export const UNRELIABLE_TEXTS: Record<NonNullable<HoldResult['unreliableReason']>, StatusText> = {
  effort: {
    title: 'Unreliable: patient effort',
    detail: 'The patient pulled against the closed valves. A hold needs relaxed muscles and a flat trace.',
  },
  leak: {
    title: 'Unreliable: pressure kept falling',
    detail: 'The trace never levelled off, so these numbers do not describe the lungs.',
  },
};
