import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Scenario } from '@/engine';
import { Sheet } from '@/shared/ui/Sheet';
import { useStorage, type Preset } from '@/storage';

import { getPresetScenario } from '../preset-scenario';
import { PresetList } from './PresetList';
import { PresetNameSheet } from './PresetNameSheet';
import { ScenarioSummary } from './ScenarioSummary';

const MIN_LIST_HEIGHT = 360;
const LIST_HEIGHT_FRACTION = 0.54;

type PresetsSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Followed by a call to `onClose`. */
  onLoad: (scenario: Scenario) => void;
};

export function PresetsSheet({ isOpen, onClose, onLoad }: PresetsSheetProps): ReactElement {
  const store = useStorage();
  const { height: windowHeight } = useWindowDimensions();
  // Outlives the rename sheet, which unmounts the list, so that the list can return to this preset.
  const [renameTarget, setRenameTarget] = useState<Preset | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);

  function closeSheet(): void {
    setRenameTarget(null);
    onClose();
  }

  function loadPreset(preset: Preset): void {
    onLoad(getPresetScenario(preset));
    closeSheet();
  }

  function startRename(preset: Preset): void {
    setRenameTarget(preset);
    setIsRenaming(true);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title="Presets"
        subtitle="Saved patients and settings"
        bodyHeight={Math.max(MIN_LIST_HEIGHT, windowHeight * LIST_HEIGHT_FRACTION)}
        onClose={closeSheet}
      >
        <PresetList initialPresetId={renameTarget?.id} onLoad={loadPreset} onRename={startRename} />
      </Sheet>
      {renameTarget && (
        <PresetNameSheet
          key={renameTarget.id}
          isOpen={isOpen && isRenaming}
          title="Rename preset"
          initialName={renameTarget.name}
          onSubmit={(name) => store.renamePreset(renameTarget.id, name, new Date().toISOString())}
          onClose={() => setIsRenaming(false)}
        >
          <ScenarioSummary scenario={getPresetScenario(renameTarget)} />
        </PresetNameSheet>
      )}
    </>
  );
}
