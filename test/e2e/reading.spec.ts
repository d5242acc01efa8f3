import { updateDocumentRow, uploadDocument } from '../helpers/cabinet';
import { listEvents } from '../helpers/pages';
import { expect, signIn, test } from './fixtures';

test('an open paper shows the result of reading without another "view" event', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await uploadDocument(owner);
  await signIn(page, owner, `/app/documents/${id}`);
  await expect(page.getByText("its pages haven't been read yet")).toBeVisible();

  await updateDocumentRow(server, id, { reading: 'done', holdReason: 'personal' });

  await expect(page.getByText('it looks like an HR')).toBeVisible();
  expect(await listEvents(owner, id, 'view')).toHaveLength(1);
});

test('the basket refreshes while an entry is unread', async ({ page, server, owner }) => {
  const { id } = await uploadDocument(owner, { name: 'Water bill' });
  await signIn(page, owner, '/app/basket');
  await expect(page.getByText('Water bill')).toBeVisible();

  await updateDocumentRow(server, id, { name: 'Gas bill' });

  await expect(page.getByText('Gas bill')).toBeVisible();
});
