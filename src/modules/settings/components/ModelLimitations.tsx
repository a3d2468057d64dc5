import type { ReactElement } from 'react';

import { IconRow } from '@/shared/ui/IconRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function ModelLimitations(): ReactElement {
  return (
    <RowGroup>
      <IconRow
        icon="clock-fast"
        title="Gases settle faster here"
        description="They settle about two minutes after a change. A real patient takes much longer, especially for CO₂, but can desaturate within seconds."
      />
      <IconRow
        icon="molecule-co2"
        title="EtCO₂ is more trustworthy here"
        description="In a real patient it reads falsely low when breaths are very shallow or cardiac output falls."
      />
      <IconRow
        icon="lungs"
        title="The lungs are one compartment"
        description="Real diseased lungs are uneven: one region can overdistend while another stays collapsed."
      />
      <IconRow
        icon="sine-wave"
        title="Patients breathe at a fixed rate"
        description="A real patient speeds up when short of support, and that is often the first warning."
      />
      <IconRow
        icon="gauge"
        title="The pressure alarm only warns"
        description="A real ventilator also cuts the breath short, so the patient may get very little gas."
      />
      <IconRow
        icon="heart-pulse"
        title="The heart never slows or stops"
        description="In a real patient, severe hypoxia or shock leads to bradycardia and cardiac arrest."
      />
    </RowGroup>
  );
}
