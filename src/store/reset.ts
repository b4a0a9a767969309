import { clearPendingDrafts } from './drafts';
import { resetFilters } from './filters';

/** Drops all in-memory screen state, after the saved data has been erased or replaced. */
export function resetStores(): void {
  clearPendingDrafts();
  resetFilters();
}
