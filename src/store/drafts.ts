import { createStore } from 'zustand';

import type { DraftState } from '../lib/model';

/**
 * Draft changes that are not in the database yet, by conversation key. An entry outlives its screen,
 * so typed text survives a failed write.
 */
const pendingDraftStore = createStore<Record<string, DraftState | undefined>>(() => ({}));

export function getPendingDraft(conversationKey: string): DraftState | undefined {
  return pendingDraftStore.getState()[conversationKey];
}

export function setPendingDraft(conversationKey: string, draftState: DraftState | undefined): void {
  pendingDraftStore.setState({ [conversationKey]: draftState });
}

export function clearPendingDrafts(): void {
  pendingDraftStore.setState({}, true);
}
