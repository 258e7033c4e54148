import type {IncomingMessage, ServerResponse} from 'node:http';
import {Module} from '@nestjs/common';
import type {Request} from 'express';
import {LoggerModule, type Params} from 'nestjs-pino';
import {SETTINGS, type Settings} from '../settings/settings';

/** Logs the route's pattern, never the URL, whose query can hold a token or a signature. */
const describeRequest = (
  request: IncomingMessage,
  response: ServerResponse,
  {responseTime}: {responseTime: number},
) => ({
  method: request.method,
  route: (request as Request).route?.path,
  statusCode: response.statusCode,
  responseTime,
});

const createLoggerParams = (settings: Settings): Params => ({
  pinoHttp: {
    level: settings.LOG_LEVEL,
    serializers: {req: ({id}) => ({id})},
    autoLogging: {ignore: request => !!request.url?.startsWith('/health/')},
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, defaults) =>
      describeRequest(request, response, defaults),
  },
});

@Module({
  imports: [
    LoggerModule.forRootAsync({
      useFactory: createLoggerParams,
      inject: [SETTINGS],
    }),
  ],
})
export class LoggingModule {}
