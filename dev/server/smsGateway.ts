import {createServer} from 'node:http';
import type {Environment} from '../../server/settings/settings';
import type {Inbox} from './inbox';
import {closeHttpServer, listenOnLoopback, LOOPBACK_HOST} from './listen';

const USERNAME = 'tailspan';
const PASSWORD = 'development & tests only';

/** Speaks Kannel's sendsms HTTP interface, and delivers to the inbox. It refuses while the inbox does. */
export class SmsGateway {
  private url = '';

  private readonly server = createServer((request, response) => {
    const [status, body] = this.handleRequest(
      new URL(request.url ?? '', this.url),
    );
    response.writeHead(status, {'Content-Type': 'text/html'}).end(body);
  });

  constructor(private readonly inbox: Inbox) {}

  async start(): Promise<void> {
    this.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.server)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.server);
  }

  /** Returns the settings that point a server at this gateway. */
  getEnvironment(): Environment {
    return {
      SMS_GATEWAY_URL: this.url,
      SMS_USERNAME: USERNAME,
      SMS_PASSWORD: PASSWORD,
      SMS_FROM: 'Tailspan',
    };
  }

  private handleRequest({
    pathname,
    searchParams,
  }: URL): [status: number, body: string] {
    const {
      username,
      password,
      from,
      to,
      text = '',
    } = Object.fromEntries(searchParams);
    if (pathname !== '/cgi-bin/sendsms') {
      return [404, 'Unknown request.'];
    }
    if (username !== USERNAME || password !== PASSWORD) {
      return [403, 'Authorization failed for sendsms'];
    }
    if (!to) {
      return [400, 'Missing receiver number, rejected'];
    }
    if (!from) {
      return [400, 'Sender missing and no global set, rejected'];
    }
    if (this.inbox.isRefusing) {
      return [503, 'Temporal failure, try again later.'];
    }
    this.inbox.messages.push({to, subject: `SMS from ${from}`, text});
    return [202, '0: Accepted for delivery'];
  }
}
