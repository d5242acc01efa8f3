import { parseTerms } from '../termMatcher';

/** Terms that name a kind of ordinary business paper. */
export const BUSINESS_TITLES = parseTerms(`
  invoice, receipt, quotation, purchase order, work order, credit note, credit memo, packing slip,
  delivery note, bill of lading, bank statement, account statement, statement of account,
  business license, permit number, permit no, certificate of occupancy, certificate of insurance,
  facture, devis, factura, rechnung, quittung, lieferschein, kontoauszug, fattura, scontrino,
  fatura, nota fiscal, factuur, resit`);

/** Terms of bills, receipts, statements, permits, policies and shipping and vehicle papers. */
export const SPECIFIC_BUSINESS_TERMS = parseTerms(`
  bill to, billing period, amount due, balance due, total due, estimate, quote, order number,
  remittance, remit to, ship to, sold to, subtotal, price, quantity, qty, discount, sales tax, vat,
  gst, cashier, change, visa, mastercard, amex, credit card, debit card, customer, vendor, supplier,
  opening balance, closing balance, beginning balance, ending balance, previous balance,
  statement period, delivery, shipment, freight charge, permit, inspection, premises, policy number,
  policy period, vehicle, vin, odometer, warranty, meter, kwh, parking, fuel,
  tva, ttc, quantité, prix, iva, cantidad, precio, mwst, menge, btw`);

/** Private papers about money or identity use these too, so they never identify a page alone. */
const GENERIC_BUSINESS_TERMS = parseTerms(`
  bill, statement, total, amount, balance, due, payment, paid, cash, account number, deposit,
  withdrawal, pay to the order of, license, issued, expires, expiration date, premium, insured,
  insurer, coverage, liability, registration, montant, relevé, solde, recibo, importe, saldo,
  betrag, summe, totale, totaal, jumlah`);

export const BUSINESS_TERMS = [...SPECIFIC_BUSINESS_TERMS, ...GENERIC_BUSINESS_TERMS];

/** Each is one edit from a conclusive term. Its exact match prevents that approximate match. */
export const NEAR_MISS_TERMS = parseTerms(`designation, dependant, patent number, lease request`);

/** Terms of the page that a dynamic form, a portfolio or a protected file shows for its content. */
export const PLACEHOLDER_TERMS = parseTerms(`
  message is not eventually replaced, viewer may not be able, requires adobe reader,
  document you are trying to load, open this pdf portfolio, latest version of adobe reader,
  later version of the pdf viewer, this pdf file is protected, this is a protected document`);

/** Frequent words of English, French, Spanish and German, the languages covered by every topic. */
export const FUNCTION_WORDS = new Set(
  parseTerms(`
    the, and, of, to, in, is, are, was, were, be, for, on, with, that, this, it, as, at, by, from,
    or, not, will, can, have, has, you, your, we, our, all, please,
    le, la, les, des, du, de, et, un, une, est, pour, dans, que, qui, sur, par, au, nous, vous,
    el, los, las, del, en, por, para, con, una,
    der, die, das, und, ist, mit, von, den, fur, auf, nicht, wir, sie, ein, eine, zu`),
);
