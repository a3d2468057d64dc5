import type { ReactElement } from 'react';

import { BloodGasSheet } from './blood-gas/BloodGasSheet';
import { ComplicationsSheet } from './complications/ComplicationsSheet';
import { DebriefSheet } from './complications/DebriefSheet';
import { ExaminationSheet } from './complications/ExaminationSheet';
import { LungProtectionSheet } from './lung-protection/LungProtectionSheet';

export function ToolSheets({ isTutorial }: { isTutorial: boolean }): ReactElement {
  return (
    <>
      <BloodGasSheet />
      <LungProtectionSheet />
      <ExaminationSheet isTutorial={isTutorial} />
      <ComplicationsSheet />
      <DebriefSheet />
    </>
  );
}
