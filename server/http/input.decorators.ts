import {Body, Param, type PipeTransform, Query} from '@nestjs/common';
import {ApiBody, ApiQuery} from '@nestjs/swagger';
import {idSchema} from '@tailspan/core/api/fields';
import {parseInput} from '@tailspan/core/api/parseInput';
import type {AnyObjectSchema, AnySchema} from 'yup';
import {toOpenApiSchema} from './openApi';

const createPipe = (schema: AnySchema): PipeTransform => ({
  transform: input => parseInput(schema, input),
});

/** Swagger's decorators apply to a method; this attaches them through one of its parameters. */
const combineDecorators =
  (
    parameterDecorator: ParameterDecorator,
    methodDecorators: MethodDecorator[],
  ): ParameterDecorator =>
  (target, methodName = '', parameterIndex) => {
    parameterDecorator(target, methodName, parameterIndex);
    const descriptor = Object.getOwnPropertyDescriptor(target, methodName);
    for (const decorateMethod of methodDecorators) {
      decorateMethod(target, methodName, descriptor ?? {});
    }
  };

/** Injects the JSON body, cast and validated by the schema, and documents it. */
export const ValidBody = (schema: AnySchema): ParameterDecorator =>
  combineDecorators(Body(createPipe(schema)), [
    ApiBody({schema: toOpenApiSchema(schema)}),
  ]);

/** Injects the query, cast and validated by the schema, and documents it. */
export const ValidQuery = (schema: AnyObjectSchema): ParameterDecorator =>
  combineDecorators(
    Query(createPipe(schema)),
    Object.entries(schema.fields as Record<string, AnySchema>).map(
      ([name, field]) =>
        ApiQuery({
          name,
          required: !field.spec.optional,
          schema: toOpenApiSchema(field),
        }),
    ),
  );

export const ValidParam = (
  name: string,
  schema: AnySchema,
): ParameterDecorator => Param(name, createPipe(schema));

/** Injects a path parameter that must be a UUID, in lower case. */
export const IdParam = (name = 'id'): ParameterDecorator =>
  ValidParam(name, idSchema);
