import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

import { MOTION_DURATION_MS } from '@/shared/theme';

export type ModalPhase = 'hidden' | 'open' | 'closing';

/** UIKit completes even an unanimated dismissal asynchronously, and drops a presentation that starts before then. */
const DISMISSAL_DELAY_MS = 80;

type ModalStack = { requestedIds: string[]; presentedId: string | null };

const modalStack = createStore<ModalStack>(() => ({ requestedIds: [], presentedId: null }));

function addRequest(id: string): void {
  modalStack.setState(({ requestedIds }) => ({ requestedIds: [...requestedIds, id] }));
  acquirePresentation(id);
}

function removeRequest(id: string): void {
  modalStack.setState(({ requestedIds }) => ({ requestedIds: requestedIds.filter((otherId) => otherId !== id) }));
}

function acquirePresentation(id: string): void {
  if (modalStack.getState().presentedId === null) modalStack.setState({ presentedId: id });
}

function releasePresentation(id: string): void {
  if (modalStack.getState().presentedId === id) modalStack.setState({ presentedId: null });
}

/**
 * Presents one modal at a time, because iOS rejects a second presentation. The latest request has priority: the
 * presented modal closes first, and opens again afterwards if it is still requested.
 */
export function useModalPhase(isRequested: boolean): ModalPhase {
  const id = useId();
  const isLatest = useStore(modalStack, ({ requestedIds }) => requestedIds.at(-1) === id);
  const isPresented = useStore(modalStack, ({ presentedId }) => presentedId === id);
  const isNext = useStore(modalStack, ({ presentedId }) => isLatest && presentedId === null);
  const isClosing = isPresented && !(isRequested && isLatest);

  useEffect(() => {
    if (!isRequested) return;
    addRequest(id);
    return () => removeRequest(id);
  }, [id, isRequested]);

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => releasePresentation(id), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  useEffect(() => {
    if (!isNext) return;
    const timer = setTimeout(() => acquirePresentation(id), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [id, isNext]);

  useEffect(() => () => releasePresentation(id), [id]);

  if (!isPresented) return 'hidden';
  return isClosing ? 'closing' : 'open';
}
