import { createHash } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';

export const SAMPLE_PASSWORD = 'larkspur-freight';

export interface SamplePerson {
  email: string;
  displayName: string;
  description: string;
}

/** Signs `person` up and returns a client that sends their token. */
export async function signUpPerson(
  serverUrl: string,
  { email, displayName }: SamplePerson,
): Promise<AxiosInstance> {
  const client = axios.create({ baseURL: serverUrl, proxy: false });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { data } = await client.post<{ token: string }>('/auth/signup', {
    email,
    displayName,
    timeZone,
    password: SAMPLE_PASSWORD,
  });
  client.defaults.headers.common.Authorization = `Bearer ${data.token}`;
  return client;
}

/** Uploads `files`, each of which holds one page. */
export async function uploadPages(
  client: AxiosInstance,
  documentId: string,
  files: Buffer[],
): Promise<void> {
  for (const [index, file] of files.entries()) {
    await client.put(`/documents/${documentId}/pages/${index}`, file, {
      headers: { 'X-Sha256': createHash('sha256').update(file).digest('hex') },
    });
  }
}
