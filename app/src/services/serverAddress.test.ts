import { expect, test } from 'vitest';
import { parseServerUrl } from './serverAddress';

test.each([
  ['papers.example.com', 'https://papers.example.com'],
  [' HTTPS://Papers.Example.com/ ', 'https://papers.example.com'],
  ['https://papers.example.com:443/app/join?code=ABCD', 'https://papers.example.com'],
  ['papers.example.com:8443', 'https://papers.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('the address "%s" has the origin %s', (address, expectedOrigin) => {
  expect(parseServerUrl(address)).toBe(expectedOrigin);
});

test.each(['', 'https://', 'my server', 'ftp://example.com', 'rosa@example.com'])(
  'the address "%s" is malformed',
  (address) => {
    expect(parseServerUrl(address)).toBeNull();
  },
);
