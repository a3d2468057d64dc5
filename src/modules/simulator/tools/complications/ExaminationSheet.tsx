import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { TREATMENTS } from '@/content/complications';
import { TREATMENT_TYPES, type TreatmentType } from '@/engine';
import { appendUnit } from '@/shared/format';
import { fontScaleLimits, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import { useReadout } from '../../components/use-readout';
import { useWorkspaceLayout } from '../../components/use-workspace-layout';
import { useSession, useSessionState } from '../../session/SessionProvider';
import { ToolSheetFrame } from '../ToolSheetFrame';
import { examinePatient, explainWrongTreatment } from './examination';
import { FindingRow } from './FindingRow';

const PROMPT = 'Treat only what you find. Some problems need new settings instead.';
const TUTORIAL_PROMPT = 'A wrong treatment counts as a hint. Some problems need new settings instead.';

/** The sheet covers the panel, so it repeats SpO2 and MAP, which indicate the urgency. */
function useVitalsText(): string {
  const spo2 = useReadout('spo2');
  const meanBp = useReadout('meanBp');
  return [spo2, meanBp].map(({ label, text, unit }) => `${label} ${appendUnit(text, unit)}`).join(' · ');
}

export function ExaminationSheet({ isTutorial }: { isTutorial: boolean }): ReactElement {
  const session = useSession();
  const isOpen = useSessionState((state) => state.toolSheet === 'examination');
  const vitalsText = useVitalsText();
  const [wrongTreatments, setWrongTreatments] = useState<readonly TreatmentType[]>([]);
  if (!isOpen && wrongTreatments.length > 0) setWrongTreatments([]);
  const latestWrongTreatment = wrongTreatments.at(-1);
  const rejection = useSessionState(
    ({ snapshot }) => latestWrongTreatment && explainWrongTreatment(latestWrongTreatment, snapshot),
  );
  const prompt = (
    <Notice tone="accent" message={isTutorial ? TUTORIAL_PROMPT : PROMPT} maxFontScale={fontScaleLimits.compact} />
  );
  // The prompt reserves the rejection's space, or a wrong choice would move another button under the finger.
  // In landscape the sheet is already at full height, and a pinned prompt would hide the treatments.
  const isPromptPinned = useWorkspaceLayout() !== 'landscapePhone';

  function applyTreatment(treatment: TreatmentType): void {
    // The second press of a double tap arrives while the sheet is closing, and would count as a wrong treatment.
    if (session.getState().toolSheet !== 'examination') return;
    if (session.applyTreatment(treatment)) {
      session.setToolSheet(null);
      session.setToolsPage('outcome');
      session.setFrozen(false);
    } else {
      setWrongTreatments([...wrongTreatments, treatment]);
    }
  }

  return (
    <ToolSheetFrame
      sheet="examination"
      title="Examine and treat"
      subtitle={vitalsText}
      footer={
        rejection === undefined ? (
          isPromptPinned && prompt
        ) : (
          <Notice tone="error" title="No change." message={rejection} maxFontScale={fontScaleLimits.compact} />
        )
      }
    >
      <FindingList />
      <View role="group" aria-label="Treatments" style={styles.treatments}>
        {TREATMENT_TYPES.map((treatment) => (
          <Button
            key={treatment}
            label={TREATMENTS[treatment].name}
            variant="secondary"
            size="compact"
            disabled={wrongTreatments.includes(treatment)}
            onPress={() => applyTreatment(treatment)}
            style={styles.treatment}
          />
        ))}
      </View>
      {!isPromptPinned && prompt}
    </ToolSheetFrame>
  );
}

function FindingList(): ReactElement {
  const { chest, breathSounds, tube, circuit } = useSessionState(
    useShallow(({ snapshot }) => examinePatient(snapshot)),
  );

  return (
    <>
      <FindingRow icon="lungs" title="Chest" text={chest} />
      <FindingRow icon="stethoscope" title="Breath sounds" text={breathSounds} />
      <FindingRow icon="ruler" title="Tube" text={tube} />
      <FindingRow icon="pipe" title="Circuit" text={circuit} />
    </>
  );
}

const styles = StyleSheet.create({
  treatments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  treatment: { flexGrow: 1, flexBasis: 150, paddingHorizontal: 6, paddingVertical: 2 },
});
