import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { DRAFT_SAVE_DEBOUNCE_MS } from '../config';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { findConversation } from '../lib/audits';
import type { ConversationId, DraftState } from '../lib/model';
import { isEmptyDraft } from '../lib/problem-draft';
import { getAudit } from '../lib/snapshot';
import { discardDraft, saveDraft, type StatusesBeforeDraft } from '../services/conversations';
import { getConversationKey } from '../storage/storage';
import { getPendingDraft, setPendingDraft } from '../store/drafts';

export interface DraftAutosave {
  statusesOnMount: StatusesBeforeDraft;
  /** Saves after a pause, when the app leaves the foreground, or on unmount, whichever is first. */
  scheduleSave(draftState: DraftState): void;
  saveImmediately(draftState: DraftState): void;
  /** Writes the pending draft, if there is one. Rejects if the write fails. */
  flushPendingDraft(): Promise<void>;
  /** Also restores `statusesOnMount`. */
  deleteStoredDraft(): Promise<void>;
  /** Runs a `write` that removes the draft, and prevents a pending save from recreating it. */
  endDraft<Result>(write: () => Promise<Result>): Promise<Result>;
}

const AUTOSAVE_FAILURE_MESSAGE = 'The draft could not be saved. Your answers are still here.';

export function useDraftAutosave({ auditId, kindCode }: ConversationId): DraftAutosave {
  const services = useServices();
  const showToast = useToast();
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const key = getConversationKey({ auditId, kindCode });

  const [statusesOnMount] = useState<StatusesBeforeDraft>(() => {
    const snapshot = services.storage.getSnapshot();
    return {
      audit: getAudit(snapshot, auditId).status,
      conversation: findConversation(snapshot.conversations, { auditId, kindCode })?.status,
    };
  });

  const deleteStoredDraft = useCallback(
    () => discardDraft(services, { auditId, kindCode }, statusesOnMount),
    [services, auditId, kindCode, statusesOnMount],
  );

  const flushPendingDraft = useCallback(async () => {
    clearTimeout(timeoutIdRef.current);
    const draftState = getPendingDraft(key);
    if (!draftState) return;

    if (isEmptyDraft(draftState.draft)) await deleteStoredDraft();
    else await saveDraft(services, { auditId, kindCode }, draftState);

    const hasNewerChanges = getPendingDraft(key) !== draftState;
    if (!hasNewerChanges) setPendingDraft(key, undefined);
  }, [services, auditId, kindCode, key, deleteStoredDraft]);

  const flushOrShowError = useCallback(() => {
    flushPendingDraft().catch(() => showToast(AUTOSAVE_FAILURE_MESSAGE, 'danger'));
  }, [flushPendingDraft, showToast]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushOrShowError);
    return () => {
      subscription.remove();
      flushOrShowError();
    };
  }, [flushOrShowError]);

  return {
    statusesOnMount,
    flushPendingDraft,
    deleteStoredDraft,
    scheduleSave(draftState) {
      setPendingDraft(key, draftState);
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = setTimeout(flushOrShowError, DRAFT_SAVE_DEBOUNCE_MS);
    },
    saveImmediately(draftState) {
      setPendingDraft(key, draftState);
      flushOrShowError();
    },
    async endDraft(write) {
      const draftState = getPendingDraft(key);
      setPendingDraft(key, undefined);
      try {
        return await write();
      } catch (error) {
        setPendingDraft(key, draftState);
        throw error;
      }
    },
  };
}
