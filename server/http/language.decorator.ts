import {createParamDecorator} from '@nestjs/common';
import type {Request} from 'express';

export type Language = 'en' | 'es';

/** Injects the language of the Accept-Language header, for mail and pages. */
export const RequestLanguage = createParamDecorator(
  (_data, context): Language =>
    context
      .switchToHttp()
      .getRequest<Request>()
      .acceptsLanguages('en', 'es') === 'es'
      ? 'es'
      : 'en',
);
