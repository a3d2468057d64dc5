import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { TextField } from '@/shared/ui/TextField';
import { describeWriteError } from '@/storage';

import { normalizePresetName, validatePresetName } from '../preset-name';

type PresetNameSheetProps = {
  isOpen: boolean;
  title: string;
  initialName: string;
  /** Receives a valid name. The sheet closes if the promise resolves, and shows the error if it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
  /** Describes the preset, below the field. */
  children: ReactNode;
};

export function PresetNameSheet({
  isOpen,
  title,
  initialName,
  onSubmit,
  onClose,
  children,
}: PresetNameSheetProps): ReactElement {
  // The draft survives a dismissal, such as a tap on the scrim that was meant to hide the keyboard.
  const [draft, setDraft] = useState<{ initialName: string; text: string } | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // Unlike `isSaving`, this also blocks a second submit before the next render or during the exit animation.
  const hasSubmittedRef = useRef(false);
  const text = draft?.initialName === initialName ? draft.text : initialName;

  useEffect(() => {
    if (isOpen) hasSubmittedRef.current = false;
  }, [isOpen]);

  function changeText(newText: string): void {
    setDraft({ initialName, text: newText });
    setErrorMessage(null);
  }

  function closeSheet(): void {
    if (text.trim() === '') setDraft(null);
    setErrorMessage(null);
    onClose();
  }

  async function submitName(): Promise<void> {
    if (isSaving || hasSubmittedRef.current) return;
    const name = normalizePresetName(text);
    const validationMessage = validatePresetName(name);
    setErrorMessage(validationMessage);
    if (validationMessage) return;

    hasSubmittedRef.current = true;
    setIsSaving(true);
    try {
      await onSubmit(name);
      setDraft(null);
      onClose();
    } catch (error) {
      hasSubmittedRef.current = false;
      setErrorMessage(describeWriteError(error));
    }
    setIsSaving(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={closeSheet}
      footer={<Button label="Save" disabled={isSaving} onPress={submitName} />}
    >
      <TextField
        label="Preset name"
        value={text}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      {children}
    </Sheet>
  );
}
