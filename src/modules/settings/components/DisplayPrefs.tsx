import type { ReactElement } from 'react';

import { SWEEP_DURATIONS_S } from '@/modules/simulator';
import { Badge } from '@/shared/ui/Badge';
import { IconRow } from '@/shared/ui/IconRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import type { AppPrefs, Co2Unit, SweepSpeed } from '@/storage';

import type { Choice } from './ChoicePicker';
import { ChoiceRow } from './ChoiceRow';
import { SwitchRow } from './SwitchRow';

const CO2_UNIT_CHOICES: Choice<Co2Unit>[] = [
  { value: 'mmHg', label: 'mmHg' },
  { value: 'kPa', label: 'kPa' },
];

const SWEEP_SPEED_CHOICES: Choice<SweepSpeed>[] = [
  { value: 'slow', label: `Slow · ${SWEEP_DURATIONS_S.slow} s` },
  { value: 'normal', label: `Normal · ${SWEEP_DURATIONS_S.normal} s` },
  { value: 'fast', label: `Fast · ${SWEEP_DURATIONS_S.fast} s` },
];

type DisplayPrefsProps = { prefs: AppPrefs; onChange: (changes: Partial<AppPrefs>) => void };

export function DisplayPrefs({ prefs, onChange }: DisplayPrefsProps): ReactElement {
  return (
    <RowGroup>
      <ChoiceRow
        icon="molecule-co2"
        title="CO₂ unit"
        description="For EtCO₂ and blood gases"
        choices={CO2_UNIT_CHOICES}
        value={prefs.co2Unit}
        onChange={(co2Unit) => onChange({ co2Unit })}
      />
      <IconRow icon="gauge" title="Airway pressure" description="The unit is fixed">
        <Badge label="cmH₂O" />
      </IconRow>
      <ChoiceRow
        icon="pulse"
        title="Sweep speed"
        description="Time across each trace"
        choices={SWEEP_SPEED_CHOICES}
        value={prefs.sweepSpeed}
        onChange={(sweepSpeed) => onChange({ sweepSpeed })}
      />
      <SwitchRow
        icon="white-balance-sunny"
        title="Keep screen awake"
        description="While a simulation is on screen"
        value={prefs.keepAwake}
        onChange={(keepAwake) => onChange({ keepAwake })}
      />
    </RowGroup>
  );
}
