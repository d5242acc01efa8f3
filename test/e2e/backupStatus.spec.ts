import { updateBackupState } from '@drawerful/server/src/backup/state';
import { expect, signIn, test } from './fixtures';

const lastSuccessAt = new Date('2026-03-05T12:00:00Z');

test('Account shows an owner a failed backup and the last good one', async ({
  page,
  server,
  owner,
}) => {
  await updateBackupState(server.dependencies.database, {
    lastSuccessAt,
    lastFailureAt: new Date(),
  });

  await signIn(page, owner, '/app/account');

  await expect(page.getByText('The latest backup failed')).toBeVisible();
  await expect(page.getByText(/Last good backup: Mar\w* 5, 2026/)).toBeVisible();
});
