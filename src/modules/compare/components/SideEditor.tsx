import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createScenario, validateSettings, type CompleteScenario, type Scenario, type SettingsError } from '@/engine';
import { PatientList } from '@/modules/patients';
import { PresetsSheet } from '@/modules/presets';
import { SettingsCard, ToolbarButton, useSession, useWorkspaceLayout } from '@/modules/simulator';
import { describeSettingsError } from '@/shared/format';
import { space } from '@/shared/theme';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';

import { OPPOSITE_SIDES, transferSettings, type Pair, type Side } from '../sides';

const PATIENT_LIST_HEIGHT_PT = 640;

const SETTINGS_LAYOUTS = {
  tallPhone: 'tiles',
  shortPhone: 'tileRowWithMode',
  landscapePhone: 'tileRow',
  tablet: 'tiles',
} as const;

export type SideEditorProps = {
  side: Side;
  scenarios: Pair<CompleteScenario>;
  /** Receives valid scenarios only. */
  onChange: (scenario: CompleteScenario) => void;
  onClose: () => void;
};

export function SideEditor({
  side,
  scenarios,
  onChange,
  onClose,
  onSelectSetting,
}: SideEditorProps & { onSelectSetting: () => void }): ReactElement {
  const session = useSession();
  const layout = useWorkspaceLayout();
  const [openSheet, setOpenSheet] = useState<'patients' | 'presets' | null>(null);
  const [copyError, setCopyError] = useState<SettingsError | null>(null);
  const scenario = scenarios[side];
  const oppositeSide = OPPOSITE_SIDES[side];

  function applyScenario({ patient, settings, alarmLimits }: Scenario): SettingsError | null {
    setCopyError(null);
    setOpenSheet(null);
    const error = validateSettings(settings, patient);
    if (error === null) onChange(createScenario(patient, settings, alarmLimits));
    return error;
  }

  function copyOppositeSettings(): void {
    setCopyError(applyScenario(transferSettings(scenarios[oppositeSide], scenario.patient)));
  }

  return (
    <View style={styles.editor}>
      <View role="toolbar" aria-label={`Set up ${side}`} style={styles.toolbar}>
        <ToolbarButton
          icon="lungs"
          label="Patient"
          aria-label={`Choose a patient for ${side}`}
          onPress={() => setOpenSheet('patients')}
        />
        <ToolbarButton
          icon="content-copy"
          label={`Copy ${oppositeSide}`}
          aria-label={`Copy ${oppositeSide}’s settings`}
          onPress={copyOppositeSettings}
        />
        <ToolbarButton
          icon="pulse"
          label="Simulator"
          aria-label="Take from the simulator"
          onPress={() => applyScenario(session.getState().snapshot.scenario)}
        />
        <ToolbarButton
          icon="bookmark-multiple-outline"
          label="Preset"
          aria-label="Take from a preset"
          onPress={() => setOpenSheet('presets')}
        />
        <ToolbarButton
          icon="restore"
          label="Defaults"
          aria-label="Use the defaults"
          onPress={() => applyScenario(createScenario(scenario.patient))}
        />
        <ToolbarButton isFilled icon="check" label="Done" onPress={onClose} />
      </View>
      {copyError && (
        <Notice tone="error" title="Outside this patient’s limits." message={describeSettingsError(copyError)} />
      )}
      <SettingsCard
        patient={scenario.patient}
        settings={scenario.settings}
        layout={SETTINGS_LAYOUTS[layout]}
        onSelectSetting={onSelectSetting}
        onChange={(changes) => applyScenario({ ...scenario, settings: { ...scenario.settings, ...changes } })}
      />
      <Sheet
        isOpen={openSheet === 'patients'}
        title={`Patient for ${side}`}
        subtitle="Starts on default settings"
        bodyHeight={PATIENT_LIST_HEIGHT_PT}
        onClose={() => setOpenSheet(null)}
      >
        <PatientList
          currentPatientId={scenario.patient.id}
          onSelect={(patient) => applyScenario(createScenario(patient))}
        />
      </Sheet>
      <PresetsSheet isOpen={openSheet === 'presets'} onLoad={applyScenario} onClose={() => setOpenSheet(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 6 },
  toolbar: { flexDirection: 'row', paddingRight: space.xs },
});
