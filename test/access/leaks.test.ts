// Each scenario builds two identical businesses and adds a hidden document to one. The viewer of
// each sends the same requests to every endpoint; any difference in the responses is a leak.
import { randomUUID } from 'node:crypto';
import { type Endpoint, endpoints, type Role } from '@drawerful/contract';
import { auditEvents } from '@drawerful/server/src/audit/tables';
import { drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import { pages } from '@drawerful/server/src/pages/tables';
import { inArray, or } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type AiRecorder, startAiRecorder } from '../helpers/aiRecorder';
import { startTestServer, type TestServer } from '../helpers/server';
import { HIDDEN_WORD, HIDING_SCENARIOS, type HidingScenario } from './hidingScenarios';
import { LEAK_CASES } from './leakCases';
import {
  addHiddenDocument,
  createLeakFiles,
  createLeakFixture,
  type ItemType,
  type LeakFixture,
} from './leakFixture';
import { fetchAllPages, normalizeResponse, type RecordedResponse } from './leakRequests';

let server: TestServer;
let aiRecorder: AiRecorder;

beforeAll(async () => {
  aiRecorder = await startAiRecorder();
  // Only the hidden document could change the folder that is learned for this name.
  aiRecorder.setAnswer({ name: 'Invoice Marsh', folderName: 'Bank' });
  server = await startTestServer({ env: aiRecorder.env });
  // Default paper dates must not cross midnight between the two businesses.
  server.clock.setTime('2026-06-15T12:00:00Z');
});
afterAll(() => Promise.all([server.close(), aiRecorder.close()]));

const ALL_CASES = Object.entries(LEAK_CASES).flatMap(([endpointName, leakCases]) =>
  leakCases.map((leakCase, index) => ({
    ...leakCase,
    endpointName,
    label: `${endpointName}[${index}]`,
    endpoint: endpoints[endpointName as keyof typeof endpoints] as Endpoint,
  })),
);

type LabeledCase = (typeof ALL_CASES)[number];
type ItemIds = Partial<Record<ItemType, string>>;
type CaseResult = LabeledCase & { responses: RecordedResponse[] };

async function runCases(leakCases: LabeledCase[], fixture: LeakFixture, ids: ItemIds) {
  const results: CaseResult[] = [];
  for (const leakCase of leakCases) {
    const id = (leakCase.target && ids[leakCase.target]) ?? randomUUID();
    const input = (await leakCase.buildInput?.(fixture, id)) ?? {};
    const responses = await fetchAllPages(fixture.viewer, leakCase.endpoint, input);
    results.push({ ...leakCase, responses });
  }
  return results;
}

/** Reads the rows of the items with `ids`, their contents and their audit events. */
function loadItemRows(ids: string[]) {
  const { database } = server.dependencies;
  const folderFilter = or(inArray(folders.id, ids), inArray(folders.drawerId, ids));
  const documentFilter = or(inArray(documents.id, ids), inArray(documents.folderId, ids));
  return Promise.all([
    database.select().from(drawers).where(inArray(drawers.id, ids)),
    database.select().from(folders).where(folderFilter).orderBy(folders.id),
    database.select().from(documents).where(documentFilter).orderBy(documents.id),
    database.select().from(pages).where(inArray(pages.documentId, ids)).orderBy(pages.index),
    database.$count(auditEvents, inArray(auditEvents.subjectId, ids)),
  ]);
}

async function runScenario(scenario: HidingScenario, viewerRole: Role) {
  const files = await createLeakFiles();
  const control = await createLeakFixture(server, scenario, viewerRole, files);
  const hiddenTypes = ['document', ...Object.keys(control.location.hiddenIds ?? {})];
  const targetingCases = ALL_CASES.filter(
    ({ target }) => target && hiddenTypes.includes(target),
  ).filter(({ isRepeatForCreator }) => !(isRepeatForCreator && scenario.isCreatedByViewer));
  const forUnknownIds = await runCases(targetingCases, control, {});
  const withoutDocument = await runCases(ALL_CASES, control, control.visibleIds);

  const fixture = await createLeakFixture(server, scenario, viewerRole, files);
  const hiddenItemIds = await addHiddenDocument(fixture, scenario);
  const hiddenIds = Object.values(hiddenItemIds);
  const rowsBefore = await loadItemRows(hiddenIds);
  const forHiddenIds = await runCases(targetingCases, fixture, hiddenItemIds);
  const rowsAfter = await loadItemRows(hiddenIds);
  const withDocument = await runCases(ALL_CASES, fixture, fixture.visibleIds);

  return {
    forUnknownIds,
    forHiddenIds,
    withoutDocument,
    withDocument,
    hiddenIds,
    rowsBefore,
    rowsAfter,
  };
}

/** Keys each value by its case's label, which then appears in the diff of a failure. */
function mapByLabel(results: CaseResult[], getValue: (result: CaseResult) => unknown) {
  return Object.fromEntries(results.map((result) => [result.label, getValue(result)]));
}

function normalizeResults(results: CaseResult[]) {
  return mapByLabel(results, ({ responses }) => responses.map(normalizeResponse));
}

function getStatuses(results: CaseResult[]) {
  return mapByLabel(results, ({ responses }) => responses.at(-1)?.status);
}

it('has a case in leakCases.ts for every endpoint', () => {
  const coveredNames = new Set(ALL_CASES.map(({ endpointName }) => endpointName));
  expect(coveredNames).toEqual(new Set(Object.keys(endpoints)));
});

describe.each(HIDING_SCENARIOS)('a document $description', (scenario) => {
  describe.each(scenario.viewerRoles)('for a viewer with the role %s', (viewerRole) => {
    let results: Awaited<ReturnType<typeof runScenario>>;

    beforeAll(async () => {
      results = await runScenario(scenario, viewerRole);
    });

    function lacksRole({ access }: Endpoint) {
      return access === 'owner' && viewerRole !== 'owner';
    }

    it('is tested with requests that work on visible items', () => {
      const expected = mapByLabel(results.withDocument, ({ endpoint, visibleStatus }) =>
        lacksRole(endpoint) ? 403 : (visibleStatus ?? endpoint.status ?? 200),
      );
      expect(getStatuses(results.withDocument)).toEqual(expected);
    });

    it('changes no response', () => {
      expect(normalizeResults(results.withDocument)).toEqual(
        normalizeResults(results.withoutDocument),
      );
    });

    it('has no name or id in any response, nor has its hidden folder or drawer', () => {
      const hiddenPattern = new RegExp([HIDDEN_WORD, ...results.hiddenIds].join('|'), 'i');
      const leakingResults = [...results.forHiddenIds, ...results.withDocument].filter(
        ({ responses }) => hiddenPattern.test(JSON.stringify(responses)),
      );
      expect(leakingResults.map(({ label }) => label)).toEqual([]);
    });

    it('is refused when a request names it, or its hidden folder or drawer', () => {
      const expected = mapByLabel(results.forHiddenIds, ({ endpoint, hiddenStatus = 403 }) =>
        lacksRole(endpoint) ? 403 : hiddenStatus,
      );
      expect(getStatuses(results.forHiddenIds)).toEqual(expected);
    });

    it('gets the same responses as an unknown id', () => {
      expect(normalizeResults(results.forHiddenIds)).toEqual(
        normalizeResults(results.forUnknownIds),
      );
    });

    it('cannot be changed, added to or filed into', () => {
      expect(results.rowsAfter).toEqual(results.rowsBefore);
    });
  });
});
