import { endpoints } from '@drawerful/contract';
import { ApiClient } from '@drawerful/test/helpers/apiClient';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { Validator } from '@seriousme/openapi-schema-validator';
import { beforeAll, expect, test } from 'vitest';

const server = await getSharedServer();
let document;

beforeAll(async () => {
  document = (await new ApiClient(server.url).get('/openapi.json')).body;
});

test('the document is valid OpenAPI', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('every endpoint of the contract has an operation', () => {
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
});

test('an operation lists its path, query and header parameters', () => {
  expect(document.paths['/documents/{id}/pages/{index}'].put.parameters).toMatchObject([
    { name: 'id', in: 'path', required: true, schema: { format: 'uuid' } },
    { name: 'index', in: 'path', required: true, schema: { type: 'integer' } },
    { name: 'rotation', in: 'query', required: false },
    { name: 'x-sha256', in: 'header', required: true },
  ]);
});

test('a request body lists its required fields', () => {
  const { schema } = document.paths['/auth/signup'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'password', 'displayName']);
});

test('a private operation requires the bearer token', () => {
  expect(document.paths['/me'].get.security).toEqual([{ bearerToken: [] }]);
});
