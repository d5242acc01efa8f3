import { INDIRECT_PRIVATE_PAPERS } from '@drawerful/test/fixtures/indirectPaperTexts';
import {
  ORDINARY_PAPERS,
  PERSONAL_PAPERS,
  UNRECOGNIZED_PAPERS,
} from '@drawerful/test/fixtures/paperTexts';
import { describe, expect, it } from 'vitest';
import { determineHoldReason } from './determineHoldReason';
import type { ScreenedPage } from './pageEvidence';

function buildPage(text: string, fields: Partial<ScreenedPage> = {}): ScreenedPage {
  return { text, source: 'text_layer', confidence: 100, ...fields };
}

function screenPages(...pages: ScreenedPage[]) {
  return determineHoldReason(['Scan 2027-01-19 10:19'], pages);
}

const INVOICE_PAGE = buildPage(ORDINARY_PAPERS.invoice);

describe('a single page', () => {
  it.each(Object.entries(PERSONAL_PAPERS))('is personal: %s', async (_, text) => {
    expect(await screenPages(buildPage(text))).toBe('personal');
  });

  it.each(Object.entries(ORDINARY_PAPERS))('is released: %s', async (_, text) => {
    expect(await screenPages(buildPage(text))).toBeNull();
  });

  it.each(Object.entries(UNRECOGNIZED_PAPERS))('is unrecognized: %s', async (_, text) => {
    expect(await screenPages(buildPage(text))).toBe('unrecognized');
  });

  it.each([
    'S0cia1 Securlty Nurnber',
    'NETPAY',
    'Earn ings State-\nment',
    'Wage and Tax Statcment',
  ])('is personal despite the OCR errors in %j', async (text) => {
    expect(await screenPages(buildPage(`${ORDINARY_PAPERS.invoice}\n${text}`))).toBe('personal');
  });

  it('is unrecognized if OCR has little confidence in it', async () => {
    const page = buildPage(ORDINARY_PAPERS.invoice, { source: 'ocr', confidence: 30 });
    expect(await screenPages(page)).toBe('unrecognized');
  });
});

describe.each(Object.entries(INDIRECT_PRIVATE_PAPERS))('an indirectly worded %s', (_, text) => {
  it('is held alone', async () => {
    expect(await screenPages(buildPage(text))).not.toBeNull();
  });

  it('is held behind an invoice', async () => {
    expect(await screenPages(INVOICE_PAGE, buildPage(text))).not.toBeNull();
  });
});

describe('a stack of bills', () => {
  it('is held for one personal page', async () => {
    const page = buildPage(PERSONAL_PAPERS["doctor's note"]);
    expect(await screenPages(INVOICE_PAGE, page, INVOICE_PAGE)).toBe('personal');
  });

  it('is held for one page that could not be read', async () => {
    const page = buildPage('', { source: 'unreadable' });
    expect(await screenPages(INVOICE_PAGE, page)).toBe('unrecognized');
  });

  it('is held for one picture without words', async () => {
    const page = buildPage('', { source: 'ocr', confidence: 0 });
    expect(await screenPages(INVOICE_PAGE, page)).toBe('unrecognized');
  });

  it('is held for personal terms that are spread over its pages', async () => {
    const pages = ['patient, clinic', 'surgery, x-ray', 'therapy'].map((terms) =>
      buildPage(`${ORDINARY_PAPERS.invoice}\n${terms}`),
    );
    expect(await screenPages(...pages)).toBe('personal');
  });

  it.each(['', 'Page 2 of 2'])('is released with a page that reads %j', async (text) => {
    expect(await screenPages(INVOICE_PAGE, buildPage(text))).toBeNull();
  });
});

describe('a page numbered 2 of 2', () => {
  const page = buildPage('Thank you for your order. We hope to see you again soon.\nPage 2 of 2');

  it('is released after an invoice', async () => {
    expect(await screenPages(INVOICE_PAGE, page)).toBeNull();
  });

  it('is held before an invoice', async () => {
    expect(await screenPages(page, INVOICE_PAGE)).toBe('unrecognized');
  });
});

describe('a name', () => {
  it.each(['Dana W-2 2026', 'i9_ortiz', 'DanaW2', 'Pay stubs', 'Doctor’s note', 'Drivers license'])(
    'holds an ordinary page: %s',
    async (name) => {
      expect(await determineHoldReason([name], [INVOICE_PAGE])).toBe('personal');
    },
  );

  it.each(['Invoice 19', 'Acme invoice 1099', 'IMG_0019', 'BMW 2 service', 'Receipt 8T4K-7W2Q'])(
    'holds nothing: %s',
    async (name) => {
      expect(await determineHoldReason([name], [INVOICE_PAGE])).toBeNull();
    },
  );
});
