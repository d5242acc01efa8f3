import type { Draft, DraftSuggestion } from './draft';

/** Below a browser's six connections per host, so no request's timeout runs while it is queued. */
const MAX_CONCURRENT_SUGGESTIONS = 4;

/** Returns the stored suggestion, unless the draft's first file has changed since. */
export function getCurrentSuggestion({ suggestion, files }: Draft): DraftSuggestion | undefined {
  return suggestion?.fileKey === files[0]?.key ? suggestion : undefined;
}

/** Returns the drafts whose suggestion may be requested now. */
export function selectDraftsToSuggest(drafts: readonly Draft[]): Draft[] {
  return drafts
    .filter((draft) => !getCurrentSuggestion(draft))
    .slice(0, MAX_CONCURRENT_SUGGESTIONS);
}
