import {randomUUID} from 'node:crypto';
import {type EntityManager, Raw} from 'typeorm';
import {generateToken, hashToken} from '../../auth/tokens';
import {OrganizationEntity} from './organization.entity';

type Vetting = Pick<
  OrganizationEntity,
  'name' | 'contactEmail' | 'vettingNote'
>;

const findOrganizationByName = (
  manager: EntityManager,
  name: string,
): Promise<OrganizationEntity | null> =>
  manager.findOneBy(OrganizationEntity, {
    name: Raw(column => `lower(${column}) = lower(:name)`, {name}),
  });

export const findOrganizationByKey = (
  manager: EntityManager,
  key: string,
): Promise<OrganizationEntity | null> =>
  manager.findOneBy(OrganizationEntity, {keyHash: hashToken(key)});

export const listOrganizations = (
  manager: EntityManager,
): Promise<OrganizationEntity[]> =>
  manager.find(OrganizationEntity, {order: {name: 'ASC'}});

export const vetOrganization = async (
  manager: EntityManager,
  vetting: Vetting,
): Promise<void> => {
  if (await findOrganizationByName(manager, vetting.name)) {
    throw new Error(`The organization "${vetting.name}" is already vetted`);
  }
  await manager.insert(OrganizationEntity, {
    ...vetting,
    id: randomUUID(),
    vettedAt: new Date(),
  });
};

const setKeyHash = async (
  manager: EntityManager,
  name: string,
  keyHash: string | null,
): Promise<void> => {
  const organization = await findOrganizationByName(manager, name);
  if (!organization) {
    throw new Error(`No vetted organization has the name "${name}"`);
  }
  if (keyHash !== organization.keyHash) {
    await manager.update(
      OrganizationEntity,
      {id: organization.id},
      {keyHash, keyChangedAt: new Date()},
    );
  }
};

/** Replaces any earlier key. Only the hash is stored, so the key cannot be shown again. */
export const issueOrganizationKey = async (
  manager: EntityManager,
  name: string,
): Promise<string> => {
  const key = generateToken();
  await setKeyHash(manager, name, hashToken(key));
  return key;
};

export const revokeOrganizationKey = (
  manager: EntityManager,
  name: string,
): Promise<void> => setKeyHash(manager, name, null);
