import { expect, test } from 'vitest';
import { buildSnippet } from './snippet';
import { buildTextCondition } from './textTerms';
import { tokenizeText } from './tokenizer';

function getSnippet(query: string, text: string) {
  const tokensByWord = tokenizeText(query).map((word) => buildTextCondition(word).flat());
  return buildSnippet(text, tokensByWord);
}

test.each([
  ['battery', 'Two (batteries), one battery.', ['batteries', 'battery']],
  ['cafe obrien', '😀 ﬁne CAFÉ of O’Brien', ['CAFÉ', 'O’Brien']],
  ['1284.50', 'Total:\n1,284.50.', ['1,284.50']],
  ['it', 'Submit IT items', ['IT']],
  ['請求', '御請求書', ['請', '求']],
])('%j is highlighted in %j', (query, text, expected) => {
  const result = getSnippet(query, text);
  const words = result?.highlights.map(({ start, end }) => result.snippet.slice(start, end));
  expect(words).toEqual(expected);
});

test('a long text is truncated between words, on one line', () => {
  const text = `${'before\n'.repeat(50)}gasket${' afterward'.repeat(50)}`;
  expect(getSnippet('gasket', text)?.snippet).toMatch(/^…(before ){4}gasket( afterward){10}…$/);
});

test('truncation splits no surrogate pair', () => {
  const result = getSnippet('gasket', `${'😀'.repeat(99)}-gasket-${'😀'.repeat(99)}`);
  expect(result?.snippet).not.toMatch(/\p{Surrogate}/u);
});

test('a text without a query word has no snippet', () => {
  expect(getSnippet('gas', 'gasket')).toBeUndefined();
});
