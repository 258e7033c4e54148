import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Environment} from '../../server/settings/settings';
import type {CannedResult} from './cannedMeasurer';
import {LOOPBACK_HOST} from './listen';
import {waitUntil} from './waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const START_TIMEOUT_MS = 120_000;

export const getCannedArguments = (result: CannedResult = {}): string[] => [
  '--require=@swc-node/register',
  'dev/server/cannedMain.ts',
  JSON.stringify(result),
];

/** The server as a child process, which can be killed and started again on the same settings. */
export class ServerProcess {
  readonly url: string;
  /** Standard output and standard error of every run. */
  output = '';
  private child?: ChildProcess;

  constructor(
    private readonly environment: Environment,
    private readonly nodeArguments = getCannedArguments(),
  ) {
    this.url = `http://${LOOPBACK_HOST}:${environment.PORT}`;
  }

  /** Resolves once the server is ready. */
  async start(): Promise<void> {
    this.child = spawn(process.execPath, this.nodeArguments, {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...this.environment},
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', chunk => (this.output += chunk));
    }
    await waitUntil(() => this.isReady(), START_TIMEOUT_MS);
  }

  /** Sends SIGKILL, so that nothing is finished or cleaned up. */
  async kill(): Promise<void> {
    await this.sendSignal('SIGKILL');
  }

  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null> {
    return this.sendSignal('SIGTERM');
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private async sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    if (this.child && this.isRunning()) {
      this.child.kill(signal);
      await once(this.child, 'close');
    }
    return this.child?.exitCode ?? null;
  }

  private isReady(): Promise<boolean> {
    if (!this.isRunning()) {
      throw new Error(`The server exited at start:\n${this.output}`);
    }
    return fetch(`${this.url}/health/ready`).then(
      response => response.ok,
      () => false,
    );
  }
}
