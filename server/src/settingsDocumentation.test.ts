import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { environmentSchema } from './settings';

function formatDefaultValue(schema) {
  const { success, data } = schema.safeParse(undefined);
  if (!success) return 'Required';
  return String(data ?? '');
}

test('docs/operations.md lists every setting with its default', async () => {
  const manual = await readFile(new URL('../../docs/operations.md', import.meta.url), 'utf8');
  const documentedDefaults = [...manual.matchAll(/^\| `([A-Z0-9_]+)` +\|(.*?)\|/gm)].map(
    ([, name, defaultCell]) => [name, defaultCell.replaceAll('`', '').trim()],
  );
  const expectedDefaults = Object.entries(environmentSchema.shape).map(([name, schema]) => [
    name,
    formatDefaultValue(schema),
  ]);
  expect(Object.fromEntries(documentedDefaults)).toEqual(Object.fromEntries(expectedDefaults));
});
