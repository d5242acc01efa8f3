import { describe, expect, test } from 'vitest';
import {
  buildNameTerms,
  buildPrefixCondition,
  buildTypoCondition,
  satisfiesCondition,
} from './nameTerms';
import { tokenizeText } from './tokenizer';

function matchesName(query: string, name: string, buildCondition = buildPrefixCondition) {
  const terms = buildNameTerms(name);
  const words = tokenizeText(query);
  return words.length > 0 && words.every((word) => satisfiesCondition(terms, buildCondition(word)));
}

describe('prefix matching', () => {
  test.each([
    ['ACME', 'Acme invoice'],
    ['inv ac', 'Acme invoice'],
    ['acme_invoice', 'Acme invoice'],
    ['acme invoice', 'acme_invoice_final'],
    ['"acme"', 'Acme™ invoice'],
    ['cafe', 'Café lease'],
    ['café', 'Cafe lease'],
    ['cafe\u0301', 'Café lease'],
    ['strasse', 'Straße 5'],
    ['lodz', 'Łódź depot'],
    ['istanbul', 'İSTANBUL'],
    ['nguyen', 'Nguyễn'],
    ['office', 'Oﬃce'],
    ['insurance', 'Insur\u00adance'],
    ['ＩＮＶ', 'Invoice'],
    ['I-9', 'Form I-9'],
    ['i9', 'Form I-9'],
    ['I-9', 'Form I9'],
    ['i 9', 'Form I‑9'],
    ['W-2', 'Smith-W2-2024'],
    ['w2', 'Smith-W-2-2024'],
    ['AT&T', 'AT&T bill'],
    ['att', 'AT&T bill'],
    ['AT&T', 'ATT bill'],
    ['AT&T', 'AT & T bill'],
    ['IT', 'IT contract'],
    ['obrien', "O'Brien lease"],
    ['brien', 'O’Brien lease'],
    ["o'bri", 'OʼBrien lease'],
    ['obrien', 'O´Brien lease'],
    ['O’Brien', 'Obrien lease'],
    ['0042', 'INV-2024-0042'],
    ['2024-00', 'INV-2024-0042'],
    ['inv20240042', 'INV-2024-0042'],
    ['0042', 'INV0042'],
    ['1284.50', 'Paid $1,284.50'],
    ['1,284.50', 'Paid 1284.50'],
    ['$1,284', 'Paid 1284.50'],
    ['1284.50', 'Paid 1.284,50 €'],
    ['12.03', 'Minutes 12.03.24'],
    ['2024-03', 'Statement 2024.03'],
    ['請求書', '東京電力請求書2024'],
    ['2024', '東京電力請求書2024'],
    ['税', '消費税申告'],
    ['ﾚｼｰﾄ', 'コンビニのレシート'],
    ['계산서', '세금계산서'],
    ['หนี้', 'ใบแจ้งหนี้'],
    ['счет', 'СЧЁТ №5'],
    ['λογαριασμος', 'ΛΟΓΑΡΙΑΣΜΌΣ'],
    ['فاتورة', 'فَاتُورَة'],
    ['שלום', 'שָׁלוֹם'],
    ['बिल', 'बिजली बिल'],
    ['🚚', '🚚Truck 7'],
  ])('"%s" matches "%s"', (query, name) => {
    expect(matchesName(query, name)).toBe(true);
  });

  test.each([
    ['acme lease', 'Acme invoice'],
    ['IT', 'Permit'],
    ['AT&T', 'Attorney letter'],
    ['I-9', 'Invoice 9001'],
    ['W-2', 'Water 2024'],
    ['W-2', 'Form W-4'],
    ['1284.50', 'Paid $128,450'],
    ['128,450', 'Paid $1,284.50'],
    ['12.50', 'Invoice 1250'],
    ['京東', '東京電力'],
    ['बाल', 'बिल'],
  ])('"%s" does not match "%s"', (query, name) => {
    expect(matchesName(query, name)).toBe(false);
  });

  test('every prefix of a name matches that name', () => {
    const name = "O'Brien & Søn INV-2024-0042 $1,284.50 東京電力";
    const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));
    expect(prefixes.filter((prefix) => !matchesName(prefix, name))).toEqual([]);
  });
});

describe('typo matching', () => {
  test.each(['invoce', 'invoiice', 'invoise', 'invocie', 'nvoice', 'invoices'])(
    '"%s" matches "Invoice"',
    (query) => {
      expect(matchesName(query, 'Invoice', buildTypoCondition)).toBe(true);
    },
  );

  test('two typos in a word do not match', () => {
    expect(matchesName('envoce', 'Invoice', buildTypoCondition)).toBe(false);
  });

  test('a number must be exact', () => {
    expect(matchesName('1043', 'Invoice 1042', buildTypoCondition)).toBe(false);
  });

  test('a word of three letters must be exact', () => {
    expect(matchesName('fax', 'Tax', buildTypoCondition)).toBe(false);
  });
});
