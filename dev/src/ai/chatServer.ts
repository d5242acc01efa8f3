import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';

const MAX_BODY_SIZE = '20mb';

type ContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface ChatRequestBody {
  model: string;
  messages: { role: string; content: string | ContentPart[] }[];
}

export interface RunningChatServer {
  /** The value for `AI_BASE_URL`. */
  baseUrl: string;
  close(): Promise<void>;
}

/** Decodes the data URL of every image in `body`. */
export function listImages({ messages }: ChatRequestBody): Buffer[] {
  return messages
    .flatMap(({ content }) => (typeof content === 'string' ? [] : content))
    .filter((part) => part.type === 'image_url')
    .map((part) => Buffer.from(part.image_url.url.replace(/^data:.*?;base64,/, ''), 'base64'));
}

/** Returns a chat completion whose message text is `content`. */
export function buildChatCompletion(model: string, content: string): object {
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model,
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  };
}

/** Serves `POST {baseUrl}/chat/completions` with `handler`, on an unused loopback port. */
export async function startChatServer(handler: RequestHandler): Promise<RunningChatServer> {
  const listener = express()
    .post('/v1/chat/completions', express.json({ limit: MAX_BODY_SIZE }), handler)
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(listener.address() as AddressInfo).port}/v1`,
    async close() {
      listener.close().closeAllConnections();
      await once(listener, 'close');
    },
  };
}
