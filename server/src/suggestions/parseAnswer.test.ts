import { expect, it } from 'vitest';
import { BLANK_ANSWER, parseAnswer } from './parseAnswer';

const ANSWER = { name: 'Acme "{West}" invoice 7', folderName: 'AP' };
const ANSWER_JSON = JSON.stringify(ANSWER);

it.each([
  ['plain JSON', ANSWER_JSON],
  ['a code fence', `\`\`\`json\n${ANSWER_JSON}\n\`\`\``],
  ['prose with braces', `Here is {name, folderName}: ${ANSWER_JSON} Anything else? {}`],
  ['a wrapper object', `{"result": ${ANSWER_JSON}}`],
  ['text with an earlier draft', `<think>{"name": "Draft"}</think>${ANSWER_JSON}`],
])('finds the answer in %s', (_, text) => {
  expect(parseAnswer(text)).toEqual(ANSWER);
});

it.each(['', 'I cannot read this page.', '{"name": "Acme', 'null', '[1, 2]'])(
  'gives a blank answer for %j',
  (text) => {
    expect(parseAnswer(text)).toEqual(BLANK_ANSWER);
  },
);

it.each([42, undefined, ' ', '...', 'N/A'])('keeps the folder when the name is %j', (name) => {
  expect(parseAnswer(JSON.stringify({ ...ANSWER, name }))).toEqual({ ...ANSWER, name: null });
});

it('truncates a name to 80 code points', () => {
  expect(parseAnswer(JSON.stringify({ name: '𠮷'.repeat(200) })).name).toBe('𠮷'.repeat(80));
});

it('removes control and text direction characters from a name', () => {
  expect(parseAnswer(JSON.stringify({ name: 'Acme\0\n\u202einvoice' })).name).toBe('Acme invoice');
});
