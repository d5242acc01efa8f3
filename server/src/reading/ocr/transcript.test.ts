import { expect, test } from 'vitest';
import { Transcript } from './transcript';

function createWord(text, confidence, box = {}) {
  return { text, confidence, left: 0, top: 0, width: 100, height: 20, ...box };
}

function mergeText(lines, newWords) {
  const transcript = new Transcript(lines);
  transcript.mergeWords(newWords);
  return transcript.getText();
}

test('the more confident spelling wins and the other follows on the last line', () => {
  expect(mergeText([[createWord('Tota', 40)]], [createWord('Total', 90)])).toBe('Total\nTota');
});

test('a rejected number is not kept as an alternative', () => {
  expect(mergeText([[createWord('1284.50', 80)]], [createWord('7284.50', 40)])).toBe('1284.50');
});

test('two words replace the one word that joined them', () => {
  const newWords = [
    createWord('Tax', 90, { width: 40 }),
    createWord('ID', 90, { left: 60, width: 40 }),
  ];

  expect(mergeText([[createWord('Tax1D', 50)]], newWords)).toBe('Tax ID');
});

test('a confident fragment does not replace a whole word', () => {
  expect(mergeText([[createWord('Invoice', 60)]], [createWord('In', 95)])).toBe('Invoice');
});

test('a new word joins the line at its height', () => {
  const lines = [[createWord('4.11', 95, { left: 500 })]];

  expect(mergeText(lines, [createWord('Total', 90)])).toBe('Total 4.11');
});

test('a new line is inserted in reading order', () => {
  const lines = [[createWord('first', 95)], [createWord('third', 95, { top: 80 })]];

  expect(mergeText(lines, [createWord('second', 90, { top: 40 })])).toBe('first\nsecond\nthird');
});
