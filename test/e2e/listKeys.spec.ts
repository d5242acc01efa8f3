import { requireSuccess, uploadDocument } from '../helpers/cabinet';
import { assignReview } from '../helpers/review';
import { expect, signIn, test } from './fixtures';

test.describe('ArrowDown', { tag: '@desktop' }, () => {
  for (const view of ['mine', 'team']) {
    test(`opens the next document in the Review Basket's "${view}" view`, async ({
      page,
      owner,
    }) => {
      for (const name of ['Bill 1', 'Bill 2']) {
        const { id } = await uploadDocument(owner, { name, folderId: owner.folderIds.AP });
        await assignReview(owner, id, owner);
      }
      await signIn(page, owner, `/app/review?view=${view}`);
      const rows = page.getByRole('button', { name: /^Bill/ });
      await rows.first().press('Enter');

      await page.keyboard.press('ArrowDown');

      await expect(rows.nth(1)).toHaveAttribute('aria-current', 'true');
    });
  }

  test('focuses the next Restore button in Trash', async ({ page, owner }) => {
    for (const name of ['Bill 1', 'Bill 2']) {
      const { id } = await uploadDocument(owner, { name });
      await requireSuccess(owner.delete(`/documents/${id}`));
    }
    await signIn(page, owner, '/app/trash');
    const buttons = page.getByRole('button', { name: 'Restore' });

    await buttons.first().press('ArrowDown');

    await expect(buttons.nth(1)).toBeFocused();
  });
});
