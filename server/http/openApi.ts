import type {INestApplication} from '@nestjs/common';
import {
  type ApiResponseSchemaHost,
  DocumentBuilder,
  SwaggerModule,
} from '@nestjs/swagger';
import {convertSchema} from '@sodaru/yup-to-json-schema';
import type {AnySchema} from 'yup';

type OpenApiSchema = ApiResponseSchemaHost['schema'];

const ERROR_SCHEMA: OpenApiSchema = {
  type: 'object',
  required: ['statusCode', 'code', 'message'],
  properties: {
    statusCode: {type: 'integer'},
    code: {type: 'string'},
    message: {type: 'string'},
    fieldErrors: {type: 'object', additionalProperties: {type: 'string'}},
  },
};

export const toOpenApiSchema = (schema: AnySchema): OpenApiSchema =>
  convertSchema(schema) as OpenApiSchema;

/** Serves the description of every route at `/openapi.json`. */
export const serveOpenApi = (app: INestApplication): void => {
  const configuration = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Tailspan API')
    .setVersion('1')
    .addBearerAuth({type: 'http', scheme: 'bearer', bearerFormat: 'opaque'})
    .addSecurityRequirements('bearer')
    .addGlobalResponse(
      {status: '4XX', description: 'A refusal', schema: ERROR_SCHEMA},
      {status: '5XX', description: 'A fault; retry', schema: ERROR_SCHEMA},
    )
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, configuration),
    {ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json'},
  );
};
