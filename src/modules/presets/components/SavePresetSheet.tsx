import { useState, type ReactElement } from 'react';

import type { Scenario } from '@/engine';
import { Snackbar } from '@/shared/ui/Snackbar';
import { useStorage } from '@/storage';

import { suggestPresetName } from '../preset-name';
import { createPresetFromScenario } from '../preset-scenario';
import { PresetNameSheet } from './PresetNameSheet';
import { ScenarioSummary } from './ScenarioSummary';

type SavePresetSheetProps = { isOpen: boolean; onClose: () => void; scenario: Scenario };

/** Keep it mounted in a view that fills the screen: after closing, it confirms the save at the top of that view. */
export function SavePresetSheet({ isOpen, onClose, scenario }: SavePresetSheetProps): ReactElement {
  const store = useStorage();
  const [savedPresetId, setSavedPresetId] = useState<string | null>(null);

  async function savePreset(name: string): Promise<void> {
    const preset = createPresetFromScenario(name, scenario);
    await store.savePreset(preset);
    setSavedPresetId(preset.id);
  }

  return (
    <>
      <PresetNameSheet
        isOpen={isOpen}
        title="Save preset"
        initialName={suggestPresetName(scenario)}
        onSubmit={savePreset}
        onClose={onClose}
      >
        <ScenarioSummary scenario={scenario} />
      </PresetNameSheet>
      {savedPresetId !== null && (
        <Snackbar key={savedPresetId} edge="top" message="Saved to Presets" onDismiss={() => setSavedPresetId(null)} />
      )}
    </>
  );
}
