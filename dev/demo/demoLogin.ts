import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import express, {type Response} from 'express';
import {findEmailOwnerId} from '../../server/accounts/accountQueries';
import {SENDS_PER_EMAIL} from '../../server/auth/emailLinks.service';
import {RateLimiterService} from '../../server/rate-limits/rateLimiter.service';
import {readSettings} from '../../server/settings/settings';
import type {DevServer} from '../server/devServer';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../server/listen';
import {createApiClient, getSuccessBody} from '../server/testAngler';
import {createDemo, DEMO_EMAIL} from './createDemo';
import {ALL_DEMO_CATCHES} from './demoCatches';
import {renderProgressPage} from './progressPage';

interface DemoCreation {
  measuredCount: number;
  error?: unknown;
}

/**
 * Serves a URL that redirects to a new sign-in link of the demo angler. The demo
 * is created at the first request, so it uses no CPU unless someone asks for it.
 */
export class DemoLogin {
  url = '';

  /** Set while a creation is running, and after a failure until that has been reported. */
  private creation?: DemoCreation;

  private readonly httpServer = createServer(
    express().get('/', (_request, response) => this.handleLogin(response)),
  );

  constructor(
    private readonly server: DevServer,
    private readonly dataDirectory: string,
  ) {}

  async start(): Promise<void> {
    this.url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(this.httpServer)}`;
  }

  stop(): Promise<void> {
    return closeHttpServer(this.httpServer);
  }

  private async handleLogin(response: Response): Promise<void> {
    response.set('Cache-Control', 'no-store');
    if (await this.isDemoComplete()) {
      response.redirect(await this.createSignInLink());
      return;
    }
    this.creation ??= this.startCreation();
    const {measuredCount, error} = this.creation;
    if (error) {
      // Express displays the error, and the next request resumes the creation.
      this.creation = undefined;
      throw error;
    }
    response.send(renderProgressPage(measuredCount, ALL_DEMO_CATCHES.length));
  }

  /** The file is named by account, so that a dropped database or a deleted account invalidates it. */
  private getCompletionFilePath(accountId: string): string {
    return path.join(this.dataDirectory, `demo-${accountId}.complete`);
  }

  private async isDemoComplete(): Promise<boolean> {
    const accountId = await findEmailOwnerId(
      this.server.dataSource.manager,
      DEMO_EMAIL,
    );
    return (
      accountId !== null && existsSync(this.getCompletionFilePath(accountId))
    );
  }

  private startCreation(): DemoCreation {
    const creation: DemoCreation = {measuredCount: 0};
    createDemo(this.server, () => creation.measuredCount++)
      .then(async ({id}) => {
        await writeFile(this.getCompletionFilePath(id), '');
        this.creation = undefined;
      })
      .catch(error => {
        creation.error = error;
      });
    return creation;
  }

  private async createSignInLink(): Promise<string> {
    const {app, environment, inbox, url} = this.server;
    getSuccessBody(
      await createApiClient(url).post('/auth/email-link', {email: DEMO_EMAIL}),
    );
    // Otherwise a developer who switches accounts a few times is locked out.
    await app.get(RateLimiterService).refund(SENDS_PER_EMAIL, DEMO_EMAIL);
    const {APP_LINK_PREFIX} = readSettings(environment);
    return `${APP_LINK_PREFIX}sign-in?token=${inbox.getLatestToken(DEMO_EMAIL)}`;
  }
}
