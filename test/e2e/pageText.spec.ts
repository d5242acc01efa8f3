import { uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { waitForReading } from '../helpers/reading';
import { expect, signIn, test as baseTest } from './fixtures';
import { describeAtBothWidths } from './viewports';

const PAGE_TEXTS = [
  'Harbor Supply invoice 4471\nInvoice date: March 20, 2026\nDue date: 05/06/2026\nTotal due $120.00',
  'Terms of sale and payment',
  'Two boxes of copper gaskets were delivered to the loading dock.',
];

const test = baseTest.extend<{ uploadInvoice(folderId: string | null): Promise<string> }>({
  uploadInvoice: async ({ server, owner }, provide) => {
    await provide(async (folderId) => {
      const files = [await createPdf({ pageTexts: PAGE_TEXTS })];
      const { id } = await uploadDocument(owner, { name: 'Harbor Supply 4471', folderId, files });
      await waitForReading(server, id);
      return id;
    });
  },
});
test.use({ server: ({ readingServer }, use) => use(readingServer) });

test('a result shows the matching page with the word highlighted', async ({
  page,
  owner,
  uploadInvoice,
}) => {
  await uploadInvoice(owner.folderIds.AP);
  await signIn(page, owner, '/app/search?q=gasket');
  const result = page.getByRole('button', { name: /Harbor Supply 4471.*Page 3.*copper gaskets/ });
  await expect(result.getByText('gaskets', { exact: true })).toHaveCSS('font-weight', '700');
});

describeAtBothWidths(() => {
  test('a result opens at the matching page', async ({ page, owner, uploadInvoice }) => {
    await uploadInvoice(owner.folderIds.AP);
    await signIn(page, owner, '/app/search?q=gaskets');
    await page.getByRole('button', { name: /Harbor Supply 4471/ }).click();
    await expect(page.getByRole('img', { name: /^Page 3 of/ })).toBeInViewport({ ratio: 0.9 });
  });
});

test('an ambiguous date offers both candidates', async ({ page, owner, uploadInvoice }) => {
  await signIn(page, owner, `/app/documents/${await uploadInvoice(owner.folderIds.AP)}`);
  const chips = page.getByRole('group', { name: 'Dates on the page' }).getByRole('button');
  await expect(chips).toHaveText([/Dated Mar.* 20, 2026/, /Due May 6, 2026/, /Due Jun.* 5, 2026/]);
});

test('a chip in the File form saves only its own date', async ({ page, owner, uploadInvoice }) => {
  const documentPath = `/documents/${await uploadInvoice(null)}`;
  const { paperDate } = (await owner.get(documentPath)).body;
  await signIn(page, owner, `/app${documentPath}`);
  await page.getByRole('button', { name: 'Due May 6, 2026' }).click();
  await expect
    .poll(async () => (await owner.get(documentPath)).body)
    .toMatchObject({ dueDate: '2026-05-06', paperDate, folderId: null });
});

test('Undo restores the previous date', async ({ page, owner, uploadInvoice }) => {
  const documentPath = `/documents/${await uploadInvoice(owner.folderIds.AP)}`;
  await signIn(page, owner, `/app${documentPath}`);
  await page.getByRole('button', { name: 'Due May 6, 2026' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(async () => (await owner.get(documentPath)).body.dueDate).toBeNull();
});
