import { createJpeg } from '@drawerful/test/helpers/files';
import { expect, test } from 'vitest';
import { inspectImage } from './images';
import { MAX_SEGMENT_COUNT } from './jpegSegments';

const EMPTY_COMMENT_SEGMENT = Buffer.of(0xff, 0xfe, 0x00, 0x02);

test('a JPEG with more than MAX_SEGMENT_COUNT segments is unreadable', async () => {
  const jpeg = await createJpeg();
  const comments = Buffer.concat(Array(MAX_SEGMENT_COUNT).fill(EMPTY_COMMENT_SEGMENT));
  const bytes = Buffer.concat([jpeg.subarray(0, 2), comments, jpeg.subarray(2)]);

  const result = await inspectImage({ mediaType: 'image/jpeg', bytes });

  expect(result).toEqual({ errorCode: 'unreadable_file' });
});
