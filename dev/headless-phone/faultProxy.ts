import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../server/listen';

/** A number is a status that is answered without forwarding the request. */
export type Fault =
  'drop_request' | 'drop_response' | 'captive_portal' | number;

type MaybePromise<TValue> = TValue | Promise<TValue>;

/** One phone's network. A `route` is a method and a path, such as `POST /catches`. */
export interface FaultProxy {
  url: string;
  targetUrl: string;
  /** The route of every request, including those with an injected fault. */
  requestLog: string[];
  isOffline: boolean;
  /** Runs before a request is forwarded. */
  chooseFault?: (route: string) => MaybePromise<Fault | undefined | false>;
  /** Runs after the server has answered, and holds the response until it resolves. */
  beforeResponse?: (route: string) => MaybePromise<unknown>;
  close(): Promise<void>;
}

const forwardRequest = async (
  targetUrl: string,
  {url, method, headers}: http.IncomingMessage,
  requestBody: Buffer,
) => {
  const request = http.request(targetUrl + url, {
    method,
    headers: {...headers, host: new URL(targetUrl).host},
  });
  const responseEvent = once(request, 'response');
  // A connection reset after the response has begun is reported by buffer().
  request.on('error', () => {}).end(requestBody);
  const response: http.IncomingMessage = (await responseEvent)[0];
  return {response, body: await buffer(response)};
};

export const startFaultProxy = async (
  targetUrl: string,
): Promise<FaultProxy> => {
  const handleRequest = async (
    request: http.IncomingMessage,
    response: http.ServerResponse,
  ): Promise<void> => {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    const requestBody = await buffer(request);
    proxy.requestLog.push(route);
    const fault = proxy.isOffline
      ? 'drop_request'
      : await proxy.chooseFault?.(route);
    if (fault === 'drop_request') {
      response.destroy();
    } else if (fault === 'captive_portal') {
      response
        .setHeader('Content-Type', 'text/html')
        .end('<h1>Wi-Fi login</h1>');
    } else if (typeof fault === 'number') {
      response.writeHead(fault).end();
    } else {
      const upstream = await forwardRequest(
        proxy.targetUrl,
        request,
        requestBody,
      );
      await proxy.beforeResponse?.(route);
      if (fault === 'drop_response') {
        response.destroy();
      } else {
        const {statusCode = 502, headers} = upstream.response;
        response.writeHead(statusCode, headers).end(upstream.body);
      }
    }
  };

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch(() => response.destroy()),
  );
  // An idle timeout would close kept-alive connections at random moments.
  server.keepAliveTimeout = 0;

  const proxy: FaultProxy = {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    targetUrl,
    requestLog: [],
    isOffline: false,
    close: () => closeHttpServer(server),
  };
  return proxy;
};
