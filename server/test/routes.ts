import type { z } from 'zod';
import { call } from './client';

export type Schema = z.core.JSONSchema.JSONSchema;

interface Operation {
  'x-access': string;
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Route {
  /** Such as `GET /cards/{id}`. */
  name: string;
  method: string;
  path: string;
  access: string;
  params: Schema;
  query: Schema;
  body: Schema | undefined;
}

function parametersIn({ parameters = [] }: Operation, place: string): Schema {
  const found = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(found.map(({ name, schema }) => [name, schema])),
    required: found.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every route in a running server's OpenAPI document. */
export async function routesOf(url: string): Promise<Route[]> {
  type Paths = Record<string, Record<string, Operation>>;
  const { paths } = (await call<{ paths: Paths }>(`${url}/openapi.json`, 'GET')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => ({
      name: `${verb.toUpperCase()} ${path}`,
      method: verb.toUpperCase(),
      path,
      access: operation['x-access'],
      params: parametersIn(operation, 'path'),
      query: parametersIn(operation, 'query'),
      body: operation.requestBody?.content['application/json']?.schema,
    })),
  );
}
