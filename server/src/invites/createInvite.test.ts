import { createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import {
  addMember,
  createOwner,
  type MemberClient,
  setLock,
} from '@drawerful/test/helpers/cabinet';
import { acceptInvite, createInvite } from '@drawerful/test/helpers/invites';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { auditEvents } from '../audit/tables';

let server: TestServer;
let owner: MemberClient;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
  email = createEmailAddress();
});

it('mails the join link to the normalized address', async () => {
  const { code } = await createInvite(owner, ` ${email.toUpperCase()} `);
  expect(server.mailbox.getLatestLink(email).href).toBe(`${server.url}/app/join?code=${code}`);
});

it('grants no sensitive access by default', async () => {
  expect((await createInvite(owner, email)).sensitiveAccess).toBe(false);
});

it('returns a valid code with mailed=false when SMTP fails', async () => {
  vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  const invite = await createInvite(owner, email);
  expect(invite.mailed).toBe(false);
  expect((await acceptInvite(await signUp(server, { email }), invite.code)).status).toBe(200);
});

it("refuses another business's drawer", async () => {
  const allowedDrawerIds = [(await createOwner(server)).drawerId];
  const { body } = await owner.post('/invites', { email, role: 'member', allowedDrawerIds });
  expect(body.code).toBe('forbidden');
});

it("refuses another business's folder", async () => {
  const allowedFolderIds = [(await createOwner(server)).folderIds.AP];
  const { body } = await owner.post('/invites', { email, role: 'member', allowedFolderIds });
  expect(body.code).toBe('forbidden');
});

it('refuses the address of a current member', async () => {
  const { body } = await owner.post('/invites', { email: owner.email, role: 'member' });
  expect(body.code).toBe('already_member');
});

it('refuses a caller who is not an owner', async () => {
  const member = await addMember(server, owner);
  expect((await member.post('/invites', { email, role: 'owner' })).status).toBe(403);
});

it('lists only the latest invite for an address, with its code', async () => {
  await createInvite(owner, email, { role: 'owner' });
  const latestInvite = await createInvite(owner, email);
  expect((await owner.get('/invites')).body.items).toEqual([latestInvite]);
});

it("omits the code of another owner's invite", async () => {
  const otherOwner = await addMember(server, owner, { role: 'owner' });
  await createInvite(owner, email);
  expect((await otherOwner.get('/invites')).body.items).toMatchObject([{ email, code: null }]);
});

it('omits a folder id that is hidden from the listing owner', async () => {
  const otherOwner = await addMember(server, owner, { role: 'owner' });
  const { AP, Bank } = owner.folderIds;
  await setLock(server, 'folder', Bank, [owner]);
  await createInvite(owner, email, { allowedFolderIds: [AP, Bank] });
  expect((await otherOwner.get('/invites')).body.items[0].allowedFolderIds).toEqual([AP]);
});

it("refuses to revoke another business's invite", async () => {
  const invite = await createInvite(await createOwner(server), email);
  expect((await owner.delete(`/invites/${invite.id}`)).body.code).toBe('forbidden');
});

it('audits the creation and a repeated revocation once each', async () => {
  const invite = await createInvite(owner, email);
  await owner.delete(`/invites/${invite.id}`);
  await owner.delete(`/invites/${invite.id}`);
  const events = await server.dependencies.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, invite.id));
  expect(events.map(({ action }) => action).sort()).toEqual(['invite_member', 'revoke_invite']);
});
