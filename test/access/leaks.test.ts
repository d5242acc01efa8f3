// For each type of viewer, two identical businesses are built, and one gets every kind of hidden
// document. Both viewers send the same requests to every endpoint; any difference is a leak.
import { randomUUID } from 'node:crypto';
import { type Endpoint, endpoints } from '@drawerful/contract';
import { auditEvents } from '@drawerful/server/src/audit/tables';
import { drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import { pages } from '@drawerful/server/src/pages/tables';
import { inArray, or } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type AiRecorder, startAiRecorder } from '../helpers/aiRecorder';
import { startTestServer, type TestServer } from '../helpers/server';
import {
  HIDDEN_WORD,
  type HidingScenario,
  type Location,
  VIEWER_ACCESS,
  type ViewerType,
} from './hidingScenarios';
import { LEAK_CASES } from './leakCases';
import {
  addHiddenDocument,
  createLeakFiles,
  createLeakFixture,
  type ItemType,
  type LeakFixture,
  listScenarios,
} from './leakFixture';
import { fetchAllPages, normalizeResponse, type RecordedResponse } from './leakRequests';

let server: TestServer;
let aiRecorder: AiRecorder;

beforeAll(async () => {
  aiRecorder = await startAiRecorder();
  // Only a hidden document could change the folder that is learned for this name.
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

/** Lists the cases that name the scenario's document, or its folder or drawer if hidden. */
function listTargetingCases({ isCreatedByViewer }: HidingScenario, { hiddenIds = {} }: Location) {
  const hiddenTypes = ['document', ...Object.keys(hiddenIds)];
  return ALL_CASES.filter(({ target }) => target && hiddenTypes.includes(target)).filter(
    ({ isRepeatForCreator }) => !(isRepeatForCreator && isCreatedByViewer),
  );
}

/** Sends each scenario's targeting cases with unknown ids, then all cases with visible ids. */
async function runWithoutHiddenDocuments(fixture: LeakFixture) {
  const forUnknownIds = new Map<HidingScenario, CaseResult[]>();
  for (const [scenario, location] of fixture.locations) {
    forUnknownIds.set(
      scenario,
      await runCases(listTargetingCases(scenario, location), fixture, {}),
    );
  }
  return { forUnknownIds, forVisibleIds: await runCases(ALL_CASES, fixture, fixture.visibleIds) };
}

/** Adds the scenario's document and sends its targeting cases with the hidden ids. */
async function targetHiddenDocument(
  fixture: LeakFixture,
  scenario: HidingScenario,
  location: Location,
) {
  const itemIds = await addHiddenDocument(fixture, scenario, location);
  const ids = Object.values(itemIds);
  const rowsBefore = await loadItemRows(ids);
  const results = await runCases(listTargetingCases(scenario, location), fixture, itemIds);
  return { ids, results, rowsBefore, rowsAfter: await loadItemRows(ids) };
}

/** Sends the same requests as `runWithoutHiddenDocuments`, with hidden ids for the unknown ones. */
async function runWithHiddenDocuments(fixture: LeakFixture) {
  const forHiddenIds = new Map<HidingScenario, Awaited<ReturnType<typeof targetHiddenDocument>>>();
  for (const [scenario, location] of fixture.locations) {
    forHiddenIds.set(scenario, await targetHiddenDocument(fixture, scenario, location));
  }
  return { forHiddenIds, forVisibleIds: await runCases(ALL_CASES, fixture, fixture.visibleIds) };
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

describe.each(Object.keys(VIEWER_ACCESS) as ViewerType[])(
  'for a viewer of type %s',
  (viewerType) => {
    let control: Awaited<ReturnType<typeof runWithoutHiddenDocuments>>;
    let actual: Awaited<ReturnType<typeof runWithHiddenDocuments>>;

    beforeAll(async () => {
      const files = await createLeakFiles();
      control = await runWithoutHiddenDocuments(await createLeakFixture(server, viewerType, files));
      actual = await runWithHiddenDocuments(await createLeakFixture(server, viewerType, files));
    });

    function lacksRole({ access }: Endpoint) {
      return access === 'owner' && viewerType !== 'owner';
    }

    it('the requests work on visible items', () => {
      const expected = mapByLabel(actual.forVisibleIds, ({ endpoint, visibleStatus }) =>
        lacksRole(endpoint) ? 403 : (visibleStatus ?? endpoint.status ?? 200),
      );
      expect(getStatuses(actual.forVisibleIds)).toEqual(expected);
    });

    it('the hidden documents change no response', () => {
      expect(normalizeResults(actual.forVisibleIds)).toEqual(
        normalizeResults(control.forVisibleIds),
      );
    });

    describe.each(listScenarios(viewerType))('a document $description', (scenario) => {
      it('has no name or id in any response, nor has its hidden folder or drawer', () => {
        const { ids, results } = actual.forHiddenIds.get(scenario);
        const hiddenPattern = new RegExp([HIDDEN_WORD, ...ids].join('|'), 'i');
        const leakingResults = [...results, ...actual.forVisibleIds].filter(({ responses }) =>
          hiddenPattern.test(JSON.stringify(responses)),
        );
        expect(leakingResults.map(({ label }) => label)).toEqual([]);
      });

      it('is refused when a request names it, or its hidden folder or drawer', () => {
        const { results } = actual.forHiddenIds.get(scenario);
        const expected = mapByLabel(results, ({ endpoint, hiddenStatus = 403 }) =>
          lacksRole(endpoint) ? 403 : hiddenStatus,
        );
        expect(getStatuses(results)).toEqual(expected);
      });

      it('gets the same responses as an unknown id', () => {
        const { results } = actual.forHiddenIds.get(scenario);
        expect(normalizeResults(results)).toEqual(
          normalizeResults(control.forUnknownIds.get(scenario)),
        );
      });

      it('cannot be changed, added to or filed into', () => {
        const { rowsBefore, rowsAfter } = actual.forHiddenIds.get(scenario);
        expect(rowsAfter).toEqual(rowsBefore);
      });
    });
  },
);
