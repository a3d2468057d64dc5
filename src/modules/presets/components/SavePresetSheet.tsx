import { useState, type ReactElement } from 'react';

import type { Scenario } from '@/engine';
import { Snackbar } from '@/shared/ui/Snackbar';
import { useStorage, type Preset } from '@/storage';

import { suggestPresetName } from '../preset-name';
import { createPresetFromScenario } from '../preset-scenario';
import { PresetNameSheet } from './PresetNameSheet';
import { ScenarioSummary } from './ScenarioSummary';

type SavePresetSheetProps = { isOpen: boolean; onClose: () => void; scenario: Scenario };

/** Keep it mounted in a view that fills the screen: after closing, it confirms the save at the top of that view. */
export function SavePresetSheet({ isOpen, onClose, scenario }: SavePresetSheetProps): ReactElement {
  const store = useStorage();
  const [savedPreset, setSavedPreset] = useState<Preset | null>(null);

  async function savePreset(name: string): Promise<void> {
    const preset = createPresetFromScenario(name, scenario);
    await store.savePreset(preset);
    setSavedPreset(preset);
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
      {savedPreset && (
        <Snackbar
          key={savedPreset.id}
          edge="top"
          message={`Saved “${savedPreset.name}” to Presets`}
          onDismiss={() => setSavedPreset(null)}
        />
      )}
    </>
  );
}
