import type { Page } from '@playwright/test';
import { DEFAULT_AI_ANSWER } from '../helpers/aiRecorder';
import { listNames, type MemberClient, uploadDocument } from '../helpers/cabinet';
import { getButton } from './buttons';
import { CAMERA_OPTIONS, scanPages } from './camera';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

test.use({ server: ({ aiServer }, use) => use(aiServer) });
test.beforeEach(({ ai }) => ai.reset());

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

function recordSuggestionUrls(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname.endsWith('/suggest')) urls.push(request.url());
  });
  return urls;
}

async function signInWithConsent(page: Page, owner: MemberClient) {
  await owner.patch('/me', { aiConsent: 'allowed' });
  await signIn(page, owner);
}

async function finishScan(page: Page, addPages = choosePhotos) {
  await getButton(page, 'Scan').click();
  await addPages(page, 1);
  await getButton(page, 'Finish').click();
}

test.describe('with the camera', () => {
  test.use(CAMERA_OPTIONS);

  test('acceptance 2: "Not now" leaves the fields blank and sends nothing', async ({
    page,
    owner,
    ai,
  }) => {
    const suggestionUrls = recordSuggestionUrls(page);
    await signIn(page, owner);
    await finishScan(page, scanPages);
    await expect(page.getByText('Only page 1 is sent out')).toBeVisible();

    await getButton(page, 'Not now').click();

    await expect.poll(async () => (await owner.get('/me')).body.aiConsent).toBe('off');
    await expect(getNameField(page)).toHaveValue('');
    await expect(getButton(page, 'Folder: Choose a folder')).toBeVisible();
    expect(suggestionUrls).toEqual([]);
    expect(ai.requests).toEqual([]);
  });

  test('acceptance 3: a name and AP are prefilled and can be edited', async ({ page, owner }) => {
    await signInWithConsent(page, owner);
    await finishScan(page, scanPages);
    await expect(getNameField(page)).toHaveValue(DEFAULT_AI_ANSWER.name, { timeout: 10_000 });
    await expect(getButton(page, 'Folder: AP')).toBeVisible();

    await getNameField(page).fill('Acme January');
    await getButton(page, 'File now').click();

    await expect
      .poll(() => listNames(owner, `/folders/${owner.folderIds.AP}/documents`))
      .toEqual(['Acme January']);
  });

  test('acceptance 4: no request is made once the switch is off', async ({ page, owner, ai }) => {
    const suggestionUrls = recordSuggestionUrls(page);
    await signInWithConsent(page, owner);
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('switch', { name: 'AI Suggestions' }).click();
    await page.getByRole('tab', { name: 'Cabinet' }).click();

    await finishScan(page, scanPages);
    await getButton(page, 'Send to Filing Basket').click();

    await expect.poll(() => listNames(owner, '/basket')).toEqual([expect.stringMatching(/^Scan /)]);
    expect(suggestionUrls).toEqual([]);
    expect(ai.requests).toEqual([]);
  });
});

test('an opened basket entry is filled after "Allow"', async ({ page, owner }) => {
  const { id } = await uploadDocument(owner, { name: '' });
  await signIn(page, owner, `/app/documents/${id}`);

  await getButton(page, 'Allow').click();

  await expect(getNameField(page)).toHaveValue(DEFAULT_AI_ANSWER.name);
  await expect(getButton(page, 'Folder: AP')).toBeVisible();
});

test('the Account switch asks for consent before it turns on', async ({ page, owner }) => {
  await signIn(page, owner, '/app/account');

  await page.getByRole('switch', { name: 'AI Suggestions' }).click();
  await getButton(page, 'Allow').click();

  await expect.poll(async () => (await owner.get('/me')).body.aiConsent).toBe('allowed');
});

test.describe('with consent', () => {
  test.beforeEach(({ page, owner }) => signInWithConsent(page, owner));

  test('a late answer is offered beside a typed name', async ({ page, ai }) => {
    ai.setResponder(async () => {
      await getNameField(page).fill('Van repair');
      return JSON.stringify(DEFAULT_AI_ANSWER);
    });

    await finishScan(page);

    await expect(getButton(page, `Use suggestion: ${DEFAULT_AI_ANSWER.name}`)).toBeVisible();
    await expect(getNameField(page)).toHaveValue('Van repair');
  });

  test('a paper with HR suggested reaches the basket as sensitive', async ({ page, owner, ai }) => {
    ai.setAnswer({ name: 'Offer letter', folderName: 'HR' });
    await finishScan(page);
    await expect(page.getByRole('switch', { name: 'Sensitive' })).toBeChecked();

    await getButton(page, 'Send to Filing Basket').click();

    await expect
      .poll(async () => (await owner.get('/basket')).body.items)
      .toMatchObject([
        { sensitive: true, suggestedName: 'Offer letter', suggestedFolderId: owner.folderIds.HR },
      ]);
  });

  test('a reload does not send the page again', async ({ page }) => {
    const suggestionUrls = recordSuggestionUrls(page);
    const marks = page.getByText('Suggested', { exact: true });
    await finishScan(page);
    await expect(marks).toHaveCount(2);

    await page.reload();

    await expect(marks).toHaveCount(2);
    expect(suggestionUrls).toHaveLength(1);
  });

  test('an unanswered request does not delay another card', async ({ page, ai }) => {
    ai.setResponder(() => (ai.requests.length > 1 ? JSON.stringify(DEFAULT_AI_ANSWER) : undefined));
    await getButton(page, 'Scan').click();
    await choosePhotos(page, 2);
    await getButton(page, 'Edit page 2 of document 1').click();
    await getButton(page, 'Split here').click();

    await getButton(page, 'Finish').click();

    await expect(getButton(page, 'Folder: AP')).toHaveCount(1);
    await expect(page.getByText('Suggesting…').first()).toBeVisible();
  });
});
