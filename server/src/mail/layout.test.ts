import { expect, test } from 'vitest';
import { renderHtml, renderText } from './layout';

const MARKUP = '"><b>R&D</b>';
const content = {
  heading: MARKUP,
  paragraphs: [MARKUP],
  code: MARKUP,
  action: { label: MARKUP, url: `https://papers.example.com/${MARKUP}` },
  footnote: MARKUP,
};

test('the HTML part escapes every value', () => {
  const html = renderHtml(content);
  expect(html).not.toContain('<b>');
  expect(html).toContain('&quot;&gt;&lt;b&gt;R&amp;D&lt;/b&gt;');
});

test('the text part has one unescaped block for each given value', () => {
  const text = renderText({
    heading: 'R&D',
    paragraphs: ['First.', 'Second.'],
    action: { label: 'Open', url: 'https://papers.example.com/' },
    footnote: 'Footnote.',
  });
  expect(text).toBe(
    'R&D\n\nFirst.\n\nSecond.\n\nOpen:\nhttps://papers.example.com/\n\nFootnote.\n',
  );
});
