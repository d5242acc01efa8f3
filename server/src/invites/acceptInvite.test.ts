import { type AccountClient, signUp } from '@drawerful/test/helpers/apiClient';
import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setMemberAccess,
} from '@drawerful/test/helpers/cabinet';
import { acceptInvite, createInvite } from '@drawerful/test/helpers/invites';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { auditEvents } from '../audit/tables';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const UNKNOWN_CODE = 'AAAAAAAA';

let server: TestServer;
let owner: MemberClient;
let invitee: AccountClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
  invitee = await signUp(server);
});

it("applies the invite's access to the first request", async () => {
  const { AP, HR } = owner.folderIds;
  const { code } = await createInvite(owner, invitee.email, { allowedFolderIds: [AP, HR] });
  await acceptInvite(invitee, code);
  expect(await listNames(invitee, `/drawers/${owner.drawerId}/folders`)).toEqual(['AP']);
});

it('ignores case, spaces and dashes in the code', async () => {
  const { code } = await createInvite(owner, invitee.email);
  const typedCode = ` ${code.slice(0, 4)} – ${code.slice(4)}-\n`.toLowerCase();
  expect((await acceptInvite(invitee, typedCode)).body.businessId).toBe(owner.businessId);
});

it('audits the join', async () => {
  await acceptInvite(invitee, (await createInvite(owner, invitee.email)).code);
  const events = await server.dependencies.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, invitee.memberId));
  expect(events).toMatchObject([{ action: 'join_business', after: { role: 'member' } }]);
});

it('accepts one of several concurrent uses', async () => {
  const { code } = await createInvite(owner, invitee.email);
  const responses = await Promise.all([1, 2, 3].map(() => acceptInvite(invitee, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('accepts a code one minute before it expires', async () => {
  const { code } = await createInvite(owner, invitee.email);
  server.clock.advanceTime(WEEK_MS - 60_000);
  expect((await acceptInvite(invitee, code)).status).toBe(200);
});

describe('refusals', () => {
  it('refuses an unknown code', async () => {
    expect((await acceptInvite(invitee, UNKNOWN_CODE)).body.code).toBe('invite_not_found');
  });

  it('refuses a code after seven days', async () => {
    const { code } = await createInvite(owner, invitee.email);
    server.clock.advanceTime(WEEK_MS);
    expect((await acceptInvite(invitee, code)).body.code).toBe('invite_expired');
  });

  it('refuses a revoked code', async () => {
    const { id, code } = await createInvite(owner, invitee.email);
    await owner.delete(`/invites/${id}`);
    expect((await acceptInvite(invitee, code)).body.code).toBe('invite_revoked');
  });

  it('refuses the used code of a removed member', async () => {
    const { code } = await createInvite(owner, invitee.email);
    await acceptInvite(invitee, code);
    await requireSuccess(owner.delete(`/members/${invitee.memberId}`));
    expect((await acceptInvite(invitee, code)).body.code).toBe('invite_used');
  });

  it('refuses another address without consuming the code', async () => {
    const { code } = await createInvite(owner, invitee.email);
    expect((await acceptInvite(await signUp(server), code)).body.code).toBe(
      'invite_email_mismatch',
    );
    expect((await acceptInvite(invitee, code)).status).toBe(200);
  });

  it('refuses a code whose creator was demoted', async () => {
    const formerOwner = await addMember(server, owner, { role: 'owner' });
    const { code } = await createInvite(formerOwner, invitee.email, { role: 'owner' });
    await setMemberAccess(server, formerOwner, { role: 'member' });
    expect((await acceptInvite(invitee, code)).body.code).toBe('invite_revoked');
  });

  it('refuses a code whose creator was removed', async () => {
    const formerOwner = await addMember(server, owner, { role: 'owner' });
    const { code } = await createInvite(formerOwner, invitee.email, { role: 'owner' });
    await requireSuccess(owner.delete(`/members/${formerOwner.memberId}`));
    expect((await acceptInvite(invitee, code)).body.code).toBe('invite_revoked');
  });
});

describe('an invitee with a business', () => {
  it('leaves an empty one-person business', async () => {
    const soleOwner = await createOwner(server);
    await acceptInvite(soleOwner, (await createInvite(owner, soleOwner.email)).code);
    expect((await soleOwner.get('/me')).body).toMatchObject({
      businessId: owner.businessId,
      role: 'member',
      sensitiveAccess: false,
    });
  });

  it('is refused if that business has a document', async () => {
    const soleOwner = await createOwner(server);
    await createDocument(soleOwner);
    const { code } = await createInvite(owner, soleOwner.email);
    expect((await acceptInvite(soleOwner, code)).body.code).toBe('already_member');
  });

  it('is refused if that business has another member', async () => {
    const member = await addMember(server, await createOwner(server));
    const { code } = await createInvite(owner, member.email);
    expect((await acceptInvite(member, code)).body.code).toBe('already_member');
  });
});

describe('rate limits', () => {
  it("refuses an account's attempt after ten wrong codes", async () => {
    await Promise.all(Array.from({ length: 10 }, () => acceptInvite(invitee, UNKNOWN_CODE)));
    expect((await acceptInvite(invitee, UNKNOWN_CODE)).status).toBe(429);
  });

  it('admits twenty accounts from one IP address after a wrong code each', async () => {
    const accounts = await Promise.all(Array.from({ length: 20 }, () => signUp(server)));
    for (const account of accounts) {
      const { code } = await createInvite(owner, account.email);
      await acceptInvite(account, UNKNOWN_CODE);
      expect((await acceptInvite(account, code)).status).toBe(200);
    }
  });
});
