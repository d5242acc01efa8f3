import { expect, test } from 'vitest';
import { emailSchema } from './accounts';

test.each(['ann@example. com', 'ann @ example.com', '\u202aAnn@example.com\u200b '])(
  'normalizes %j to the clean address',
  (text) => {
    expect(emailSchema.parse(text)).toBe('ann@example.com');
  },
);

test.each(['r&d@example.com', "o'neil+ap@mail.example.com", 'ann@example.xn--p1ai'])(
  'accepts %s',
  (address) => {
    expect(emailSchema.parse(address)).toBe(address);
  },
);

test.each([
  'Ann ann@example.com',
  'ann@example',
  'ann..lee@example.com',
  'ann@example.com, ben@example.com',
  'ann@example.com\nBcc: ben@example.com',
])('refuses %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});
