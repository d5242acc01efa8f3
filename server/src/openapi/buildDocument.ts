import {
  endpoints,
  errorResponseSchema,
  type AccessLevel,
  type Endpoint,
} from '@drawerful/contract';
import * as z from 'zod';
import packageManifest from '../../package.json' with { type: 'json' };

const ACCESS_DESCRIPTIONS: Record<AccessLevel, string> = {
  public: 'Requires no token.',
  account: 'Requires a signed-in account.',
  member: 'Requires a member of a business.',
  owner: 'Requires an owner of a business.',
};

/** `io` is "input" for what a client sends, and "output" for what it receives. */
function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema: subschema }) {
      // zod repeats each `format` as a long regular expression.
      if (subschema.format) delete subschema.pattern;
    },
  });
  return jsonSchema;
}

function buildParameters(location: 'path' | 'query' | 'header', fields?: z.ZodObject): object[] {
  if (!fields) return [];
  const { properties = {}, required = [] } = convertSchema(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function buildRequestBody({ body, hasBinaryBody }: Endpoint): object | undefined {
  if (hasBinaryBody) return { content: { 'application/octet-stream': {} } };
  if (!body) return undefined;
  const schema = convertSchema(body, 'input');
  return { required: true, content: { 'application/json': { schema } } };
}

function buildResponseContent({ response, responseMediaType }: Endpoint): object | undefined {
  if (responseMediaType) return { [responseMediaType]: {} };
  if (!response) return undefined;
  return { 'application/json': { schema: convertSchema(response, 'output') } };
}

function buildResponses(endpoint: Endpoint): object {
  const responses: Record<string, object> = {
    [endpoint.status ?? 200]: { description: 'Success', content: buildResponseContent(endpoint) },
    default: { $ref: '#/components/responses/Error' },
  };
  if (endpoint.response instanceof z.ZodOptional) {
    responses['2XX'] = { description: 'Success without a body' };
  }
  return responses;
}

function buildOperation(operationId: string, endpoint: Endpoint): object {
  return {
    operationId,
    summary: endpoint.summary,
    description: ACCESS_DESCRIPTIONS[endpoint.access],
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.access === 'public' ? [] : [{ bearerToken: [] }],
    parameters: [
      ...buildParameters('path', endpoint.params),
      ...buildParameters('query', endpoint.query),
      ...buildParameters('header', endpoint.headers),
    ],
    requestBody: buildRequestBody(endpoint),
    responses: buildResponses(endpoint),
  };
}

/** Builds the OpenAPI 3.1 document of every endpoint in the contract. */
export function buildOpenApiDocument(serverUrl: string): object {
  const paths: Record<string, object> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const template = endpoint.path.replace(/:(\w+)/g, '{$1}');
    const operation = buildOperation(operationId, endpoint);
    paths[template] = { ...paths[template], [endpoint.method]: operation };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Drawerful', version: packageManifest.version },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or failure. `message` can be shown to the user.',
          content: { 'application/json': { schema: convertSchema(errorResponseSchema, 'output') } },
        },
      },
    },
  };
}
