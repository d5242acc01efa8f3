import type { IncomingHttpHeaders } from 'node:http';
import {
  buildChatCompletion,
  type ChatRequestBody,
  listImages,
  startChatServer,
} from '@drawerful/dev/src/ai/chatServer';
import type { Response } from 'express';

export const DEFAULT_AI_ANSWER = { name: 'Acme Supply invoice 1042', folderName: 'AP' };

interface RecordedAiRequest {
  headers: IncomingHttpHeaders;
  body: ChatRequestBody;
  images: Buffer[];
}

/** Returns or resolves to the message text. With any other result, the recorder sends nothing. */
type Responder = (response: Response) => unknown;

const respondWithDefault: Responder = () => JSON.stringify(DEFAULT_AI_ANSWER);

/** Starts an AI service on loopback that records requests. Pass its `env` to `startTestServer`. */
export async function startAiRecorder() {
  const requests: RecordedAiRequest[] = [];
  let respond = respondWithDefault;

  const { baseUrl, close } = await startChatServer(async ({ headers, body }, response) => {
    requests.push({ headers, body, images: listImages(body) });
    const text = await respond(response);
    if (typeof text === 'string') response.json(buildChatCompletion(body.model, text));
  });

  return {
    env: { AI_BASE_URL: baseUrl, AI_API_KEY: 'test-key', AI_MODEL: 'test-model' },
    requests,
    close,
    /** Throws unless exactly one image has been received. */
    getOnlyImage() {
      const images = requests.flatMap((request) => request.images);
      if (images.length !== 1) throw new Error(`Expected 1 image, received ${images.length}`);
      return images[0] as Buffer;
    },
    setResponder(responder: Responder) {
      respond = responder;
    },
    setAnswer(answer: { name: unknown; folderName: unknown }) {
      respond = () => JSON.stringify(answer);
    },
    /** Clears `requests` and restores `DEFAULT_AI_ANSWER`. */
    reset() {
      requests.length = 0;
      respond = respondWithDefault;
    },
  };
}

export type AiRecorder = Awaited<ReturnType<typeof startAiRecorder>>;
