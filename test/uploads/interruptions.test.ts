import { createUploadTransport } from '@drawerful/app/src/services/uploads/uploadTransport';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createOwner, type MemberClient, requireSuccess } from '../helpers/cabinet';
import { computeSha256, createJpeg } from '../helpers/files';
import { startTestServer } from '../helpers/server';
import { FAULTS } from './faultInjector';
import { createIntakeModel } from './intakeModel';
import { runWithInterruptions } from './interruptedRun';
import { createSignedInDevice } from './serverDevice';

const JPEG = await createJpeg();
/** One entry for each seed: the page count of each document in the stack. */
const PAGE_COUNTS_BY_SEED = fc.sample(
  fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 3 }),
  { seed: 1, numRuns: 1_000 },
);
const REAL_SERVER_RUN_COUNT = 10;

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

/** Trailing bytes give each page its own hash; decoders ignore them. */
function buildScans(seed: number) {
  return PAGE_COUNTS_BY_SEED[seed].map((pageCount, scanIndex) => ({
    name: `Scan ${scanIndex}`,
    pages: Array.from({ length: pageCount }, (_, pageIndex) =>
      Buffer.concat([JPEG, Buffer.from([scanIndex, pageIndex])]),
    ),
  }));
}

function buildExpectedDocuments(scans: ReturnType<typeof buildScans>) {
  return new Set(
    scans.map(({ name, pages }) => ({ name, status: 'basket', hashes: pages.map(computeSha256) })),
  );
}

async function listBasketDocuments(client: MemberClient) {
  const { items } = await requireSuccess(client.get('/basket'));
  return Promise.all(
    items.map(async ({ id, name, status }) => {
      const { pages } = await requireSuccess(client.get(`/documents/${id}`));
      return { name, status, hashes: pages.map(({ sha256 }) => sha256) };
    }),
  );
}

it('loses and duplicates no page in 1,000 interrupted runs', { timeout: 180_000 }, async () => {
  const coveredFaults = new Set();
  for (const seed of PAGE_COUNTS_BY_SEED.keys()) {
    const scans = buildScans(seed);
    const { transport, listDocuments } = createIntakeModel();

    const result = await runWithInterruptions({ seed, scans, createTransport: () => transport });

    expect(new Set(listDocuments()), `seed=${seed}`).toEqual(buildExpectedDocuments(scans));
    expect(result, `seed=${seed}`).toMatchObject({
      receiptCount: scans.length,
      storedFileCount: 0,
    });
    result.injectedFaults.forEach((fault) => coveredFaults.add(fault));
  }
  expect(coveredFaults).toEqual(new Set(FAULTS));
});

it('loses and duplicates no page in interrupted runs against the real server', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  for (let seed = 0; seed < REAL_SERVER_RUN_COUNT; seed += 1) {
    const scans = buildScans(seed);
    const owner = await createOwner(server);
    const { api, scope } = await createSignedInDevice(owner);
    const createTransport = (files) => createUploadTransport(api, files, scope);

    await runWithInterruptions({ seed, scans, createTransport });

    const documents = new Set(await listBasketDocuments(owner));
    expect(documents, `seed=${seed}`).toEqual(buildExpectedDocuments(scans));
  }
});
