import { PERSONAL_PAPERS } from '../fixtures/paperTexts';
import { addMember, uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { waitForReading } from '../helpers/reading';
import { expect, signIn, test } from './fixtures';

test.use({ server: ({ readingServer }, use) => use(readingServer) });

test('a personal paper stays hidden after filing in an ordinary folder', async ({
  page,
  server,
  owner,
}) => {
  const colleague = await addMember(server, owner);
  const file = await createPdf({ pageTexts: [PERSONAL_PAPERS['W-2']] });
  const { id } = await uploadDocument(owner, { name: 'Mail', files: [file] });
  await waitForReading(server, id);
  await signIn(page, owner, `/app/documents/${id}`);
  await expect(page.getByText('it looks like an HR, payroll')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Sensitive' })).toBeChecked();

  await page.getByRole('button', { name: /^Folder/ }).click();
  await page.getByRole('dialog').getByText('Taxes', { exact: true }).click();
  await page.getByRole('button', { name: 'File', exact: true }).click();

  await expect(page.getByText('Filed in Taxes')).toBeVisible();
  expect((await colleague.get(`/documents/${id}`)).status).toBe(403);
});
