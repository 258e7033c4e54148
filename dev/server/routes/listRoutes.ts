import type {OpenAPIObject} from '@nestjs/swagger';
import {UPLOAD_METADATA_FIELD} from '@tailspan/core/catches/catchSchemas';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  pattern?: string;
  minimum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface Operation {
  parameters: Array<{
    name: string;
    in: string;
    required: boolean;
    schema: JsonSchema;
  }>;
  requestBody?: {content: Record<string, {schema: JsonSchema} | undefined>};
  security?: unknown[];
}

export interface Route {
  /** Such as `GET /catches/{id}`. */
  title: string;
  method: string;
  path: string;
  isPublic: boolean;
  isMultipart: boolean;
  pathParameterNames: string[];
  querySchema: JsonSchema;
  /** For a multipart route, the schema of its metadata part. */
  bodySchema?: JsonSchema;
}

const createRoute = (
  method: string,
  path: string,
  operation: Operation,
): Route => {
  const content = operation.requestBody?.content;
  const multipartSchema = content?.['multipart/form-data']?.schema;
  const query = operation.parameters.filter(
    parameter => parameter.in === 'query',
  );
  return {
    title: `${method} ${path}`,
    method,
    path,
    isPublic: operation.security !== undefined,
    isMultipart: multipartSchema !== undefined,
    pathParameterNames: [...path.matchAll(/{(\w+)}/g)].map(match => match[1]),
    querySchema: {
      properties: Object.fromEntries(
        query.map(({name, schema}) => [name, schema]),
      ),
      required: query.filter(({required}) => required).map(({name}) => name),
    },
    bodySchema:
      multipartSchema?.properties?.[UPLOAD_METADATA_FIELD] ??
      content?.['application/json']?.schema,
  };
};

/** Reads the server's own OpenAPI document, so a new route is listed without being registered. */
export const listRoutes = async (serverUrl: string): Promise<Route[]> => {
  const response = await fetch(`${serverUrl}/openapi.json`);
  const {paths} = (await response.json()) as OpenAPIObject;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      createRoute(method.toUpperCase(), path, operation),
    ),
  );
};
