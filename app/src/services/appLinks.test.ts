import { expect, test } from 'vitest';
import { buildPhoneAppUrl, parseAppLink } from './appLinks';

const CURRENT_SERVER_URL = 'https://papers.example.com';

test.each([
  ['drawerful://app/join?code=A', CURRENT_SERVER_URL],
  ['drawerful://app/join?server=https%3A%2F%2Fother.example', 'https://other.example'],
  ['https://papers.example.com.other.example/app/join', 'https://papers.example.com.other.example'],
  [`https://other.example/app/join?server=${CURRENT_SERVER_URL}`, 'https://other.example'],
])('%s is for %s', (url, expectedServerUrl) => {
  expect(parseAppLink(url, CURRENT_SERVER_URL)?.serverUrl).toBe(expectedServerUrl);
});

test('a link with a malformed server is ignored', () => {
  const url = 'drawerful://app/join?server=papers.example.com%40other.example';

  expect(parseAppLink(url, CURRENT_SERVER_URL)).toBeNull();
});

test('the hand-off URL keeps the path and query and adds the origin', () => {
  const browserUrl = new URL('https://other.example/app/email-link?email=a%2Bb%40c.example&code=1');

  expect(buildPhoneAppUrl(browserUrl)).toBe(
    'drawerful://app/email-link?email=a%2Bb%40c.example&code=1&server=https%3A%2F%2Fother.example',
  );
});
