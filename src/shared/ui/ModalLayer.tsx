import { createContext, memo, use, type ReactElement } from 'react';
import { Modal, StyleSheet, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalSurface, type ModalSurfaceProps } from './ModalSurface';
import { useModalPhase } from './use-modal-phase';

type ModalLayerProps = ModalSurfaceProps & { label: string };

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

const IsInsideModalContext = createContext(false);

/** Keeps the last open content during the exit motion, when the caller has usually cleared the data behind it. */
const RetainedContent = memo(
  function RetainedContent({ children }: Pick<ModalSurfaceProps, 'isOpen' | 'children'>): ReactElement {
    return <IsInsideModalContext value>{children}</IsInsideModalContext>;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/** The native window of a Sheet or ConfirmDialog. Its children are mounted only while it is on screen. */
export function ModalLayer({ isOpen, label, placement, onClose, children }: ModalLayerProps): ReactElement | null {
  const phase = useModalPhase(isOpen);
  if (use(IsInsideModalContext)) {
    throw new Error(
      `Modal "${label}" is nested in another modal. Render it as a sibling of that Sheet or ConfirmDialog.`,
    );
  }
  if (phase === 'hidden') return null;

  const isShown = phase === 'open';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <ModalSurface isOpen={isShown} placement={placement} onClose={onClose}>
          <RetainedContent isOpen={isShown}>{children}</RetainedContent>
        </ModalSurface>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
