import {once} from 'node:events';
import {createServer} from 'node:net';

const DEFAULT_PORTS = {
  PORT: 3000,
  INBOX_PORT: 1080,
  PREVIEW_PORT: 8080,
  // A separate origin keeps the two previews' browser storage apart.
  FAKE_PREVIEW_PORT: 8082,
};

/** Resolves to the port in the environment variable `name`, or its default. Rejects if it is taken. */
export const getAvailablePort = async (name: keyof typeof DEFAULT_PORTS) => {
  const port = Number(process.env[name] ?? DEFAULT_PORTS[name]);
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch {
    throw new Error(
      `Cannot listen on port ${port}. Set ${name} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
};
