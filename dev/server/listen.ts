import {once} from 'node:events';
import type {Server as HttpServer} from 'node:http';
import {type AddressInfo, createServer, type Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the port; 0 asks the system for a free one. */
export const listenOnLoopback = async (
  server: Server,
  port = 0,
): Promise<number> => {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
};

export const closeHttpServer = async (server: HttpServer): Promise<void> => {
  const closed = once(server.close(), 'close');
  server.closeAllConnections();
  await closed;
};

export const findFreePort = async (): Promise<number> => {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
};
