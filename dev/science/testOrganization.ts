import {randomUUID} from 'node:crypto';
import type {DevServer} from '../server/devServer';

export interface TestOrganization {
  name: string;
  key: string;
}

export const issueKey = async (
  server: DevServer,
  name: string,
): Promise<string> => {
  const output = await server.runOperatorCommand(
    'organizations',
    'issue-key',
    name,
  );
  return output.slice(output.lastIndexOf('\n') + 1);
};

/** Vets an organization and issues its key, through the operator's commands. */
export const createTestOrganization = async (
  server: DevServer,
): Promise<TestOrganization> => {
  const name = `Institute ${randomUUID()}`;
  await server.runOperatorCommand(
    'organizations',
    'vet',
    name,
    '--contact=data@example.org',
    '--note=Growth study',
  );
  return {name, key: await issueKey(server, name)};
};
