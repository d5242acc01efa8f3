import type { Page } from '@playwright/test';
import { uploadDocument, type MemberClient } from '../helpers/cabinet';
import { clickButton } from './buttons';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

function getDueDateInput(page: Page) {
  return page.getByRole('textbox', { name: 'Due date' });
}

/** Opens the Dates sheet of a bill that is due on 2031-03-01, and returns the bill's API path. */
async function openDatesSheet(page: Page, owner: MemberClient) {
  const { id } = await uploadDocument(owner, {
    folderId: owner.folderIds.AP,
    dueDate: '2031-03-01',
  });
  await signIn(page, owner, `/app/documents/${id}`);
  await clickButton(page, /^Due date/);
  return `/documents/${id}`;
}

async function saveDates(page: Page) {
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test(
  'an ambiguous date is saved only after one meaning is chosen',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    const documentPath = await openDatesSheet(page, owner);
    await getDueDateInput(page).clear();
    await getDueDateInput(page).pressSequentially('3/5/2031');
    await clickButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Which date do you mean?');
    await clickButton(page, 'May 3, 2031');
    await saveDates(page);

    expect((await owner.get(documentPath)).body.dueDate).toBe('2031-05-03');
  },
);

test('an impossible date blocks Save and keeps the stored date', async ({ page, owner }) => {
  const documentPath = await openDatesSheet(page, owner);
  await getDueDateInput(page).fill('feb 30 2031');
  await clickButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  expect((await owner.get(documentPath)).body.dueDate).toBe('2031-03-01');
});

test('Review Scan holds a draft until its date is corrected', async ({ page, owner }) => {
  await signIn(page, owner, '/app/scan');
  await choosePhotos(page);
  await clickButton(page, 'Finish');
  await getDueDateInput(page).fill('feb 30 2031');
  await clickButton(page, 'Send to Filing Basket');
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  await getDueDateInput(page).fill('28 February 2031');
  await clickButton(page, 'Send to Filing Basket');

  await expect
    .poll(async () => (await owner.get('/basket')).body.items)
    .toMatchObject([{ dueDate: '2031-02-28' }]);
});

for (const [serverZone, browserZone] of [
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
]) {
  test.describe(`server in ${serverZone}, browser in ${browserZone}`, () => {
    const originalZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    test.use({ timezoneId: browserZone });
    // The server runs in this process, and Node applies a change of TZ immediately.
    test.beforeEach(() => {
      process.env.TZ = serverZone;
    });
    test.afterEach(() => {
      process.env.TZ = originalZone;
    });

    test('a date is unchanged by repeated saves', async ({ page, owner }) => {
      const documentPath = await openDatesSheet(page, owner);
      for (let saveCount = 0; saveCount < 2; saveCount += 1) {
        // An unchanged date is not sent, so it is cleared and then entered as it was displayed.
        const displayedDate = await getDueDateInput(page).inputValue();
        await getDueDateInput(page).clear();
        await saveDates(page);
        await clickButton(page, 'Due date None');
        await getDueDateInput(page).fill(displayedDate);
        await saveDates(page);
        await clickButton(page, 'Due date Mar 1, 2031');
      }

      expect((await owner.get(documentPath)).body.dueDate).toBe('2031-03-01');
    });
  });
}
