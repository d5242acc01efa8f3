import { getWorker } from '@drawerful/server/src/reading/ocr/engine';
import { recognizePage } from '@drawerful/server/src/reading/ocr/recognizePage';
import { discardThreadStderr } from '@drawerful/server/src/reading/threadOutput';
import PQueue from 'p-queue';
import {
  buildChatCompletion,
  listImages,
  type RunningChatServer,
  startChatServer,
} from './chatServer';
import { describePaper } from './describePaper';

const LANGUAGES = ['eng'];

/** Starts a chat completions service on loopback that answers from OCR of the image it receives. */
export async function startAiStandIn(): Promise<RunningChatServer> {
  process.on('worker', discardThreadStderr);
  // OCR runs warm and in this process: a cold, low-priority reader process can miss the timeout.
  await getWorker(LANGUAGES);
  // Calls to `recognizePage` must not overlap.
  const queue = new PQueue({ concurrency: 1 });

  return startChatServer(async ({ body }, response) => {
    const [image] = listImages(body);
    if (!image) {
      response.status(400).json({ error: { message: '`messages` contains no image' } });
      return;
    }
    const { text } = await queue.add(() => recognizePage(image, { languages: LANGUAGES }));
    response.json(buildChatCompletion(body.model, JSON.stringify(describePaper(text))));
  });
}
