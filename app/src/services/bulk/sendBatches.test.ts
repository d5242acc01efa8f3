import { expect, it, vi } from 'vitest';
import { NetworkError } from '../../api/errors';
import { BATCH_SIZE, sendBatches } from './sendBatches';

const documents = Array.from({ length: BATCH_SIZE * 3 }, (_, index) => ({
  id: `document-${index}`,
  name: `Invoice ${index}`,
}));
const request = { action: { type: 'delete' }, documents } as const;
const successResponse = { errors: Array<null>(BATCH_SIZE).fill(null) };

it('attributes an error in a later batch to its document', async () => {
  const error = { code: 'forbidden', message: 'Refused' };
  const applyAction = vi
    .fn()
    .mockResolvedValue(successResponse)
    .mockResolvedValueOnce(successResponse)
    .mockResolvedValueOnce({ errors: [error, ...successResponse.errors.slice(1)] });

  const failures = await sendBatches({ applyAction }, request, vi.fn());

  expect(failures).toEqual([{ document: documents[BATCH_SIZE], error }]);
});

it('reports every remaining document once the connection is lost', async () => {
  const applyAction = vi
    .fn()
    .mockResolvedValueOnce(successResponse)
    .mockRejectedValueOnce(new NetworkError());

  const failures = await sendBatches({ applyAction }, request, vi.fn());

  expect(failures.map(({ document }) => document)).toEqual(documents.slice(BATCH_SIZE));
});
