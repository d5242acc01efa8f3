import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { terminateWorkers } from './engine';
import { recognizePage } from './recognizePage';

const LINES = [
  'Harbor Marine Supply',
  'Please return the signed copy',
  'Payment within thirty days',
];
const TEXT = LINES.join('\n');
const SENTENCE = 'Claims for damage must reach our office in writing';

afterAll(terminateWorkers);

function drawLines(color = 'black') {
  return LINES.map(
    (line, index) => `<text x="80" y="${120 + 45 * index}" fill="${color}">${line}</text>`,
  ).join('');
}

/** Draws `SENTENCE` on each of `lineCount` lines, below `drawLines`. */
function drawParagraph(lineCount, color = 'black') {
  return Array.from(
    { length: lineCount },
    (_, index) =>
      `<text x="80" y="${280 + 36 * index}" font-size="24" fill="${color}">${SENTENCE}</text>`,
  ).join('');
}

async function recognizeSvg(elements, degrees = 0, threadCount = 1) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-size="30"
    font-family="sans-serif"><rect width="800" height="600" fill="white"/>${elements}</svg>`;
  const image = await sharp(Buffer.from(svg))
    .rotate(degrees, { background: 'white' })
    .png()
    .toBuffer();
  return recognizePage(image, { languages: ['eng'], threadCount });
}

test.each([
  [0, 0],
  [90, 270],
  [180, 180],
  [270, 90],
  [8, 0],
  [96, 270],
])('a page rotated by %i° is recognized with textRotation %i', async (degrees, textRotation) => {
  expect(await recognizeSvg(drawLines(), degrees)).toMatchObject({ text: TEXT, textRotation });
});

test.each([
  [0, { x: 0.16, y: 0.18 }],
  [90, { x: 0.82, y: 0.16 }],
  [180, { x: 0.84, y: 0.82 }],
])('word boxes of a page rotated by %i° are in displayed coordinates', async (degrees, center) => {
  const { words } = await recognizeSvg(drawLines(), degrees);

  const [{ left, top, width, height }] = words;
  expect(left + width / 2).toBeCloseTo(center.x, 1);
  expect(top + height / 2).toBeCloseTo(center.y, 1);
});

test('text under a shadow is recognized', async () => {
  const shadow = `<linearGradient id="shadow"><stop stop-opacity="0.8"/>
    <stop offset="0.7" stop-opacity="0"/></linearGradient>
    <rect width="800" height="600" fill="url(#shadow)"/>`;

  expect((await recognizeSvg(drawLines() + shadow)).text).toBe(TEXT);
});

test('light text on a dark page is recognized', async () => {
  const background = '<rect width="800" height="600" fill="#202020"/>';

  expect((await recognizeSvg(background + drawLines('#b0b0b0'))).text).toBe(TEXT);
});

test('a white heading on a dark band is recognized', async () => {
  const band =
    '<rect y="400" width="800" height="60" fill="navy"/><text x="80" y="440" fill="white">Earnings Statement</text>';

  expect((await recognizeSvg(drawLines() + band)).text).toContain('Earnings Statement');
});

test('text under a red stamp is recognized', async () => {
  const stamp = '<path d="M70 95L420 160L90 215" fill="none" stroke="red" stroke-width="14"/>';

  expect((await recognizeSvg(stamp + drawLines())).text).toContain('Please return the signed copy');
});

test('pale gray print beside black text is recognized', async () => {
  const { text } = await recognizeSvg(drawLines() + drawParagraph(4, '#b4b4b4'));

  expect(text.match(/damage/g)).toHaveLength(4);
});

test.each([1, 2])(
  'a page of two bands is recognized in order on %i threads',
  async (threadCount) => {
    const { text } = await recognizeSvg(drawLines() + drawParagraph(5), 0, threadCount);

    expect(text.split('\n')).toEqual([...LINES, ...Array(5).fill(SENTENCE)]);
  },
);

test('word boxes of the lower band are in page coordinates', async () => {
  const { words } = await recognizeSvg(drawLines() + drawParagraph(5));

  expect(words.at(-1).top).toBeCloseTo(0.68, 1);
});

test('a blank page has no text and full confidence', async () => {
  expect(await recognizeSvg('')).toMatchObject({ text: '', confidence: 100 });
});

test('a picture has no text and no confidence', async () => {
  const picture = '<circle cx="400" cy="300" r="200" fill="teal"/>';

  expect(await recognizeSvg(picture)).toMatchObject({ text: '', confidence: 0 });
});

test.each([
  [1, 1],
  [9000, 2],
])('an image of %i by %i pixels has no text', async (width, height) => {
  const image = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

  expect((await recognizePage(image, { languages: ['eng'] })).text).toBe('');
});
