import { requestCompletion } from '@drawerful/server/src/suggestions/aiClient';
import { expect, it, onTestFinished } from 'vitest';
import { createInvoice, SUPPLIERS } from '../sample/invoices';
import { renderPaperScan } from '../sample/renderPaper';
import { startAiStandIn } from './aiStandIn';

it("answers the server's AI client from the words on the page", async ({ signal }) => {
  const { baseUrl, close } = await startAiStandIn();
  onTestFinished(close);
  const scan = await renderPaperScan(createInvoice(SUPPLIERS.power, 'INV-48213', 0));

  const text = await requestCompletion({ baseUrl, apiKey: null, model: 'stand-in' }, scan, signal);

  expect(JSON.parse(text)).toEqual({
    name: 'Alder Valley Electric invoice INV-48213',
    folderName: 'AP',
  });
});
