import { expect, test } from 'vitest';
import { satisfiesCondition } from './nameTerms';
import { buildTextCondition, buildTextTokens } from './textTerms';
import { tokenizeText } from './tokenizer';

function matchesText(query: string, text: string) {
  const tokens = buildTextTokens(text);
  return tokenizeText(query).every((word) => satisfiesCondition(tokens, buildTextCondition(word)));
}

test.each([
  ['I-9', 'Form I-9'],
  ['i9', 'Form I-9'],
  ['W-2', 'Form W2'],
  ['AT&T', 'Pay AT&T, Inc.'],
  ['IT', 'IT services'],
  ['obrien', 'Pat O’Brien’s van'],
  ['0042', 'INV-2024-0042'],
  ['1284.50', 'Total $1,284.50'],
  ['1,284.50', 'Total 1284.50'],
  ['1284', 'Total $1,284.50'],
  ['1284.5', 'Total $1,284.50'],
  ['1284.50', 'Pay $1,284.50.'],
  ['1284.50', 'Summe 1.284,50'],
  ['1284.50', 'Total 1,284,50'],
  ['128450', 'Total $128,450.00'],
  ['12/03/24', 'Dated 12.03.24'],
  ['7731', 'Account 77310958'],
  ['773109', 'Account:77310958'],
  ['PO7731', 'PO-77310958'],
  ['555-867-5309', '(555) 867-5309'],
  ['cafe', 'CAFÉ'],
  ['battery', 'Two batteries'],
  ['boxes', 'One box'],
  ['shelf', 'Steel shelves'],
  ['請求', '御請求書'],
])('%j matches the text %j', (query, text) => {
  expect(matchesText(query, text)).toBe(true);
});

test.each([
  ['batt', 'battery'],
  ['773', '77310958'],
  ['0958', '77310958'],
  ['1284.50', 'Total $128,450'],
  ['128,450', 'Total $1,284.50'],
  ['100.00', 'Limit 10,000, fee 5.00'],
  ['12.50', 'Account 12507731'],
  ['IT', 'its'],
  ['I-9', 'I ordered 9'],
  ['AT&T', 'at the T junction'],
])('%j does not match the text %j', (query, text) => {
  expect(matchesText(query, text)).toBe(false);
});
