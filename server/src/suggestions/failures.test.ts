import { addMember, createOwner } from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { startTestServer } from '@drawerful/test/helpers/server';
import { giveConsent, postScan, test } from '@drawerful/test/helpers/suggestions';
import type { Response } from 'express';
import { expect } from 'vitest';
import { createSuggestionLimiter, MAX_SUGGESTIONS_PER_DAY } from './rateLimit';

const BLANK_RESPONSE = { status: 200, body: { name: null, folderName: null, folderId: null } };

test.for<[string, (response: Response) => unknown]>([
  ['answers in prose', () => 'This looks like an invoice.'],
  ['returns an error', (response) => response.sendStatus(500)],
  ['refuses the key', (response) => response.sendStatus(401)],
  ['returns HTML', (response) => response.send('<h1>Welcome</h1>')],
  ['redirects', (response) => response.redirect(307, '/v1/chat/completions')],
  ['disconnects', (response) => response.destroy()],
  ['never responds', () => undefined],
])(
  'is blank after one request when the service %s',
  async ([, responder], { owner, aiRecorder }) => {
    aiRecorder.setResponder(responder);
    expect(await postScan(owner)).toMatchObject(BLANK_RESPONSE);
    expect(aiRecorder.requests).toHaveLength(1);
  },
);

test('is blank for a PDF that needs a password', async ({ owner }) => {
  const file = await createPdf({ userPassword: 'secret' });
  expect(await postScan(owner, file)).toMatchObject(BLANK_RESPONSE);
});

test('refuses an unsupported file', async ({ owner }) => {
  expect((await postScan(owner, Buffer.from('Plain text'))).body.code).toBe(
    'unsupported_file_type',
  );
});

test('limits requests per member', async ({ server, owner }) => {
  const member = await giveConsent(await addMember(server, owner));
  const limiter = createSuggestionLimiter(server.dependencies.database);
  await limiter.consume(owner.memberId, MAX_SUGGESTIONS_PER_DAY - 1);
  const responses = [await postScan(owner), await postScan(owner), await postScan(member)];
  expect(responses.map(({ status }) => status)).toEqual([200, 429, 200]);
});

test('is available only when AI_BASE_URL is set', async ({ owner, onTestFinished }) => {
  const serverWithoutAi = await startTestServer();
  onTestFinished(serverWithoutAi.close);
  const ownerWithoutAi = await createOwner(serverWithoutAi);
  expect((await owner.get('/me')).body.suggestionsAvailable).toBe(true);
  expect((await ownerWithoutAi.get('/me')).body.suggestionsAvailable).toBe(false);
});
