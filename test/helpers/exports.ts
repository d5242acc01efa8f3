import type { ExportFilter } from '@drawerful/contract';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import type { ApiClient } from './apiClient';
import { requireSuccess } from './cabinet';

/** Returns each entry's content by path. */
export function readZip(zip: Uint8Array) {
  const entries = Object.entries(unzipSync(zip));
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]));
}

export function listPdfPaths(entries: Record<string, Buffer>) {
  return Object.keys(entries).filter((path) => path.endsWith('.pdf'));
}

/** Returns each row as an object keyed by column name. */
export function parseCsv(content: Buffer | undefined) {
  if (!content) throw new Error('The ZIP has no such CSV entry');
  return parse<Record<string, string>>(content, { bom: true, columns: true });
}

/** Creates an export and returns its download path. */
export async function createExportPath(client: ApiClient, filter: ExportFilter = {}) {
  const { id } = await requireSuccess(client.post('/exports', filter));
  return `/exports/${id}`;
}

export async function downloadExport(client: ApiClient, filter: ExportFilter = {}) {
  return readZip(await requireSuccess(client.get(await createExportPath(client, filter))));
}
