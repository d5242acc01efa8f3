import { createSecondSession } from '../helpers/apiClient';
import { addMember, listNames } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

test('an owner gives a member access to sensitive papers', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Dana Reyes' });
  await signIn(page, owner, '/app/account');
  await page.getByRole('button', { name: /^Team/ }).click();
  await page.getByRole('button', { name: /Dana Reyes/ }).click();
  await page.getByRole('switch', { name: /Sensitive papers/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('button', { name: /Dana Reyes.*Sensitive papers/ })).toBeVisible();
  expect(await listNames(member, `/drawers/${owner.drawerId}/folders`)).toContain('HR');
});

test('going back from an edited member asks before discarding', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await signIn(page, owner, `/app/team/members/${member.memberId}`);
  await page.getByRole('radio', { name: /^Owner/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL(/\/app\/cabinet/);
});

test('an owner removes a member', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await signIn(page, owner, `/app/team/members/${member.memberId}`);
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
});

test('an owner steps down when there is another owner', async ({ page, server, owner }) => {
  await addMember(server, owner, { role: 'owner' });
  await signIn(page, owner, `/app/team/members/${owner.memberId}`);
  await page.getByRole('radio', { name: /^Member/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Step down' }).click();
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  await expect(page.getByText('Member', { exact: true })).toBeVisible();
});

test('the app follows a removal made elsewhere', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await signIn(page, member);
  await expect(page.getByRole('button', { name: /^Main/ })).toBeVisible();
  // An earlier removal would let a background request close the tabs before one is pressed.
  await page.route(
    '**/basket*',
    async (route) => {
      await owner.delete(`/members/${member.memberId}`);
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('tab', { name: /Filing Basket/ }).click();
  await expect(page.getByText('Create your business')).toBeVisible();
});

test('the app follows a demotion made elsewhere', async ({ page, server, owner }) => {
  const otherOwner = await addMember(server, owner, { role: 'owner' });
  await signIn(page, otherOwner, `/app/team/members/${owner.memberId}`);
  await page.getByRole('radio', { name: /^Member/ }).click();
  await owner.patch(`/members/${otherOwner.memberId}`, { role: 'member' });
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Only owners can open this')).toBeVisible();
});

test('a member leaves the business', async ({ page, server, owner }) => {
  await signIn(page, await addMember(server, owner), '/app/account');
  await page.getByRole('button', { name: /Leave the business/ }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByText('Create your business')).toBeVisible();
});

test('the last owner of a team is asked to hand over', async ({ page, server, owner }) => {
  await addMember(server, owner);
  await signIn(page, owner, '/app/account');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await expect(page.getByRole('heading', { name: 'Hand over first' })).toBeVisible();
});

test('deleting the account returns to Sign in', async ({ page, owner }) => {
  await signIn(page, owner, '/app/account');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await page.getByLabel('Current password', { exact: true }).fill(owner.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

test('a person signs out another device', async ({ page, owner }) => {
  await signIn(page, await createSecondSession(owner), '/app/account/devices');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeHidden();
  expect((await owner.get('/me')).status).toBe(401);
});

test('Team has no Back button beside the sidebar', { tag: '@desktop' }, async ({ page, owner }) => {
  await signIn(page, owner, '/app/team');
  await expect(page.getByRole('button', { name: 'Invite', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back' })).toBeHidden();
});
