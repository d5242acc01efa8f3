import { addMember, createOwner, requireSuccess } from '@drawerful/test/helpers/cabinet';
import { computeSha256 } from '@drawerful/test/helpers/files';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { MAX_PUSH_TOKENS_PER_MEMBER } from './pushTokens';
import { pushTokens } from './tables';

const server = await getSharedServer();

function registerToken(member, token) {
  return requireSuccess(member.post('/me/push-tokens', { token }));
}

async function listTokens({ memberId }) {
  const rows = await server.dependencies.database
    .select()
    .from(pushTokens)
    .where(eq(pushTokens.memberId, memberId))
    .orderBy(pushTokens.registeredAt);
  return rows.map((row) => row.token);
}

test('pushTokenIds holds the hash of a registered token', async () => {
  const owner = await createOwner(server);
  await registerToken(owner, 'own-phone');
  const { pushTokenIds } = await requireSuccess(owner.get('/me'));
  expect(pushTokenIds).toEqual([computeSha256(Buffer.from('own-phone'))]);
});

test("the member list gives each member's own pushTokenIds", async () => {
  const owner = await createOwner(server, { displayName: 'Ann' });
  await addMember(server, owner, { displayName: 'Ben' });
  await registerToken(owner, 'listed-phone');
  const { items } = await requireSuccess(owner.get('/members'));
  expect(items.map((member) => member.pushTokenIds.length)).toEqual([1, 0]);
});

test('a token belongs to the member who registered it last', async () => {
  const firstMember = await createOwner(server);
  const secondMember = await createOwner(server);
  await registerToken(firstMember, 'shared-phone');
  await registerToken(secondMember, 'shared-phone');
  expect(await listTokens(firstMember)).toEqual([]);
  expect(await listTokens(secondMember)).toEqual(['shared-phone']);
});

test('a token beyond the limit replaces the oldest', async () => {
  const owner = await createOwner(server);
  const tokens = Array.from(
    { length: MAX_PUSH_TOKENS_PER_MEMBER + 1 },
    (_, index) => `token-${index}`,
  );
  for (const token of tokens) await registerToken(owner, token);
  expect(await listTokens(owner)).toEqual(tokens.slice(1));
});

test("signing out deletes the member's tokens", async () => {
  const owner = await createOwner(server);
  await registerToken(owner, 'signed-out-phone');
  await requireSuccess(owner.post('/auth/logout'));
  expect(await listTokens(owner)).toEqual([]);
});

test('removing a member deletes their tokens', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner);
  await registerToken(member, 'removed-phone');
  await requireSuccess(owner.delete(`/members/${member.memberId}`));
  expect(await listTokens(member)).toEqual([]);
});
