import type { SourceFile } from '@drawerful/server/src/pages/decoder';
import { createPageReader } from '@drawerful/server/src/reading/pageReader';
import {
  buildChatCompletion,
  listImages,
  type RunningChatServer,
  startChatServer,
} from './chatServer';
import { describePaper } from './describePaper';

/** Starts a chat completions service on loopback that answers from OCR of the image it receives. */
export async function startAiStandIn(): Promise<RunningChatServer> {
  const pageReader = createPageReader(['eng']);

  const server = await startChatServer(async ({ body }, response) => {
    const [image] = listImages(body);
    if (!image) {
      response.status(400).json({ error: { message: '`messages` contains no image' } });
      return;
    }
    const file: SourceFile = {
      mediaType: 'image/jpeg',
      byteCount: image.length,
      loadBytes: async () => image,
    };
    const { text } = await pageReader.recognizePage(file, 0);
    response.json(buildChatCompletion(body.model, JSON.stringify(describePaper(text))));
  });

  return {
    baseUrl: server.baseUrl,
    async close() {
      await Promise.all([server.close(), pageReader.close()]);
    },
  };
}
