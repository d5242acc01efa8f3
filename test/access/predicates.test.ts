import type { Actor } from '@drawerful/server/src/access/actor';
import {
  buildDocumentVisibility,
  buildDrawerVisibility,
  buildFolderVisibility,
} from '@drawerful/server/src/access/visibility';
import { drawers, folders } from '@drawerful/server/src/cabinet/tables';
import { documents } from '@drawerful/server/src/documents/tables';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../helpers/server';
import { computeExpectedIds, getSortedIds, loadBusinessState } from './businessState';
import { generateBusiness, insertBusiness } from './randomBusiness';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The predicates are the only filter, so a row of an earlier run's business would be returned. */
async function queryVisibleIds(actor: Actor) {
  const { database } = server.dependencies;
  const [drawerRows, folderRows, documentRows] = await Promise.all([
    database.select({ id: drawers.id }).from(drawers).where(buildDrawerVisibility(actor)),
    database.select({ id: folders.id }).from(folders).where(buildFolderVisibility(actor)),
    database.select({ id: documents.id }).from(documents).where(buildDocumentVisibility(actor)),
  ]);
  return {
    drawers: getSortedIds(drawerRows),
    folders: getSortedIds(folderRows),
    documents: getSortedIds(documentRows),
  };
}

it('makes at least 10,000 decisions in SQL that equal those of the plain-function rule', async () => {
  let decisionCount = 0;
  let visibleCount = 0;

  const business = generateBusiness({ hasLocks: true, hasAssignees: true });
  const property = fc.asyncProperty(business, async (plan) => {
    const { businessId } = await insertBusiness(server, plan);
    const state = await loadBusinessState(server, businessId);
    for (const member of state.members) {
      const { trash, ...expectedIds } = computeExpectedIds(member, state);
      expect(await queryVisibleIds(member)).toEqual(expectedIds);
      decisionCount += state.drawers.length + state.folders.length + state.documents.length;
      visibleCount += Object.values(expectedIds).flat().length;
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 80, unbiased: true });

  expect(decisionCount).toBeGreaterThanOrEqual(10_000);
  // The comparison is meaningful only if both outcomes are common.
  expect(visibleCount / decisionCount).toBeGreaterThan(0.25);
  expect(visibleCount / decisionCount).toBeLessThan(0.75);
});
