import {createServer} from 'node:http';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {renderInboxPage} from './inboxPage';
import {closeHttpServer, listenOnLoopback, LOOPBACK_HOST} from './listen';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

/** An SMTP server that keeps every message, and a page that shows them. */
export class Inbox {
  /** Oldest first. A message is here before its sender gets an answer. */
  readonly messages: InboxMessage[] = [];
  /** While true, the SMTP server refuses every message. */
  isRefusing = false;
  url = '';
  smtpUrl = '';

  private readonly pageServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderInboxPage(this.messages));
  });

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, reply) =>
      reply(this.isRefusing ? new Error('Mailbox unavailable') : null),
    onData: (stream, {envelope}, reply) => {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        for (const {address} of envelope.rcptTo) {
          this.messages.push({to: address, subject, text, html: html || ''});
        }
        reply();
      }, reply);
    },
  });

  async start(pagePort = 0): Promise<void> {
    // Emitted when a killed server drops its connection.
    this.smtpServer.on('error', () => {});
    this.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.pageServer, pagePort)}`;
    this.smtpUrl = `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(this.smtpServer.server)}`;
  }

  async stop(): Promise<void> {
    await closeHttpServer(this.pageServer);
    await new Promise<void>(resolve => this.smtpServer.close(() => resolve()));
  }

  listMessages(to: string): InboxMessage[] {
    return this.messages.filter(message => message.to === to);
  }

  /** Returns the link of the newest message to this address that has one. */
  getLatestLink(to: string): string {
    const link = this.listMessages(to)
      .map(({text}) => /https?:\/\/\S+/.exec(text)?.[0])
      .findLast(Boolean);
    if (!link) {
      throw new Error(`The inbox has no link for ${to}`);
    }
    return link;
  }

  getLatestToken(to: string): string {
    return new URL(this.getLatestLink(to)).searchParams.get('token') ?? '';
  }
}
