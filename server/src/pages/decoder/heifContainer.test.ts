import { expect, test } from 'vitest';
import { isHeifTruncated } from './heifContainer';

const BOX_BYTES = 40;

function createBox(type: string, has64BitSize = false) {
  const box = Buffer.alloc(BOX_BYTES, 0xaa);
  box.writeUInt32BE(has64BitSize ? 1 : BOX_BYTES);
  box.write(type, 4);
  if (has64BitSize) box.writeBigUInt64BE(BigInt(BOX_BYTES), 8);
  return box;
}

function createContainer(has64BitSize = false) {
  return Buffer.concat([createBox('ftyp'), createBox('meta'), createBox('mdat', has64BitSize)]);
}

test.each([false, true])('only the whole file is complete with has64BitSize=%s', (has64BitSize) => {
  const file = createContainer(has64BitSize);
  const lengths = Array.from({ length: file.length + 1 }, (_, length) => length);

  const completeLengths = lengths.filter((length) => !isHeifTruncated(file.subarray(0, length)));

  expect(completeLengths).toEqual([file.length]);
});

test('a vendor trailer is not mistaken for a truncated box', () => {
  const file = Buffer.concat([createContainer(), Buffer.from('Image_UTC_Data1700000000000SEFT')]);

  expect(isHeifTruncated(file)).toBe(false);
});
