import type { OpenAI } from 'openai';
import * as z from 'zod';
import type { AiServiceSettings } from '../settings';
import { INSTRUCTION } from './instruction';

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

/** Imports `openai` on first use, which keeps it out of an idle server's memory. */
async function createClient({ baseUrl, apiKey }: AiServiceSettings): Promise<OpenAI> {
  const { OpenAI } = await import('openai');
  const headers = new Headers({ Accept: 'application/json', 'Content-Type': 'application/json' });
  if (apiKey) headers.set('Authorization', `Bearer ${apiKey}`);

  return new OpenAI({
    baseURL: baseUrl,
    // The constructor requires a key, even for a service without authentication.
    apiKey: apiKey ?? 'unused',
    maxRetries: 0,
    // OPENAI_LOG=debug would print the image and the answer.
    logLevel: 'off',
    // `headers` replaces the library's, which include values of OPENAI_* variables.
    // A redirect would send the page to an address other than `baseUrl`. With redirect: 'error',
    // Node's `fetch` ignores the signal for a response body after a garbage collection.
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: 'manual' }),
  });
}

/** Sends `INSTRUCTION` and `jpeg` once, and returns the service's unvalidated message text. */
export async function requestCompletion(
  service: AiServiceSettings,
  jpeg: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  const client = await createClient(service);
  const imageUrl = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
  const content: OpenAI.ChatCompletionContentPart[] = [
    { type: 'text', text: INSTRUCTION },
    { type: 'image_url', image_url: { url: imageUrl } },
  ];
  const completion = await client.chat.completions.create(
    { model: service.model, messages: [{ role: 'user', content }] },
    { signal },
  );
  return completionSchema.parse(completion).choices[0]?.message.content ?? '';
}
