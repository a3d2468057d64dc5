import { useState, type ReactElement } from 'react';

import { PresetsSheet, SavePresetSheet } from '@/modules/presets';
import { Screen } from '@/shared/ui/Screen';

import { SimulatorHeader } from '../components/SimulatorHeader';
import { SimulatorWorkspace } from '../components/SimulatorWorkspace';
import { ToolbarButton } from '../components/ToolbarButton';
import { useSession, useSessionState } from '../session/SessionProvider';

export function SimulatorScreen(): ReactElement {
  const session = useSession();
  const scenario = useSessionState((state) => state.snapshot.scenario);
  const [openSheet, setOpenSheet] = useState<'presets' | 'savePreset' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen isFullWidth>
      <SimulatorWorkspace
        header={<SimulatorHeader onOpenPresets={() => setOpenSheet('presets')} />}
        toolbarButtons={
          <>
            <ToolbarButton
              icon="bookmark-plus-outline"
              label="Save preset"
              onPress={() => setOpenSheet('savePreset')}
            />
            <ToolbarButton icon="restore" label="Reset" aria-label="Reset patient" onPress={session.resetPatient} />
          </>
        }
      />
      <PresetsSheet isOpen={openSheet === 'presets'} onLoad={session.loadScenario} onClose={closeSheet} />
      <SavePresetSheet isOpen={openSheet === 'savePreset'} scenario={scenario} onClose={closeSheet} />
    </Screen>
  );
}
