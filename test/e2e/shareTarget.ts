import type { Page } from '@playwright/test';

/** Makes the multipart POST navigation that the system makes to the manifest's `share_target`. */
export async function shareFiles(page: Page, contentsByName: Record<string, Buffer>) {
  const manifestResponse = await page.request.get('/app/manifest.webmanifest');
  const { action, method, enctype, params } = (await manifestResponse.json()).share_target;
  await page.goto('about:blank');
  await page.setContent(`
    <form action="${new URL(action, manifestResponse.url())}" method="${method}" enctype="${enctype}" accept-charset="utf-8">
      <input type="file" name="${params.files[0].name}" multiple><button>Share</button>
    </form>`);
  await page.locator('input').setInputFiles(
    Object.entries(contentsByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
  await page.getByRole('button', { name: 'Share' }).click();
}
