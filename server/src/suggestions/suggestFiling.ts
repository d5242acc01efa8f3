import type { Rotation, Suggestion } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { consumePoint } from '../accounts/rateLimits';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { Logger } from '../logger';
import { requestCompletion } from './aiClient';
import { chooseFolder } from './chooseFolder';
import { openPostedFirstPage, openStoredFirstPage } from './firstPage';
import { parseAnswer } from './parseAnswer';
import { createSuggestionLimiter } from './rateLimit';

const BLANK_SUGGESTION: Suggestion = { name: null, folderName: null, folderId: null };

interface SuggestionInput {
  documentId: string;
  /** Called only after the consent and rate checks. An empty body selects the stored document. */
  readBody(): Promise<Buffer>;
  /** Applies to a posted file only. */
  rotation: Rotation;
  /** Aborts the call to the AI service. */
  signal: AbortSignal;
}

/** Omits `error.message`, in which a service may quote the page or the API key. */
function logServiceFailure(logger: Logger, error: Error & { status?: number }): void {
  logger.warn({ errorType: error.constructor.name, status: error.status }, 'AI request failed');
}

/** Sends page 1 to the AI service. Any failure of the service gives a blank suggestion. */
export async function suggestFiling(
  dependencies: Dependencies,
  actor: Actor,
  { documentId, readBody, rotation, signal }: SuggestionInput,
): Promise<Suggestion> {
  const { settings, database, decoder, clock, logger } = dependencies;
  if (actor.aiConsent !== 'allowed') throw new ApiError('consent_required');
  await consumePoint({ limiter: createSuggestionLimiter(database), key: actor.id });

  const body = await readBody();
  const isStored = body.length === 0;
  const page = isStored
    ? await openStoredFirstPage(
        dependencies,
        await loadVisibleDocument(database, actor, documentId),
      )
    : await openPostedFirstPage(dependencies, body, rotation);
  if (!page || !settings.aiService) return BLANK_SUGGESTION;

  const { file, ...renderOptions } = page;
  const jpeg = await decoder.renderPage(file, { ...renderOptions, size: 'reduced' });
  if (signal.aborted) return BLANK_SUGGESTION;

  // Written first, so that no page leaves unaudited. A posted page belongs to no document yet.
  await recordAuditEvent(database, {
    actor,
    action: 'send_page_to_ai',
    subjectType: isStored ? 'document' : 'member',
    subjectId: isStored ? documentId : actor.id,
    at: clock.now(),
  });
  const messageText = await requestCompletion(settings.aiService, jpeg, signal).catch(
    (error: Error) => logServiceFailure(logger, error),
  );
  if (!messageText) return BLANK_SUGGESTION;

  const answer = parseAnswer(messageText);
  const folder = await chooseFolder(database, actor, answer);
  return { name: answer.name, folderName: folder?.name ?? null, folderId: folder?.id ?? null };
}
