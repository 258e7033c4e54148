import {randomUUID} from 'node:crypto';
import type {Account} from '@tailspan/core/accounts/account';
import type {UnitSystem} from '@tailspan/core/units/unitSystem';
import {type EntityManager, IsNull, Not} from 'typeorm';
import {NotFoundApiException} from '../http/api.exception';
import {lockUser, recordChange} from '../sync/changeLog';
import {UserEntity} from './user.entity';
import {UserEmailEntity} from './userEmail.entity';

export const recordAccountChange = (
  manager: EntityManager,
  userId: string,
): Promise<void> => recordChange(manager, userId, 'account', userId);

/** Serializes the transactions that would give this email an owner. */
export const lockEmail = async (
  manager: EntityManager,
  email: string,
): Promise<void> => {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    email,
  ]);
};

export const findEmailOwnerId = async (
  manager: EntityManager,
  email: string,
): Promise<string | null> =>
  (await manager.findOneBy(UserEmailEntity, {email}))?.userId ?? null;

export const findPhoneOwnerId = async (
  manager: EntityManager,
  phone: string,
): Promise<string | null> =>
  (await manager.findOneBy(UserEntity, {phone}))?.id ?? null;

export const hasDisplayName = (
  manager: EntityManager,
  userId: string,
): Promise<boolean> =>
  manager.existsBy(UserEntity, {id: userId, displayName: Not(IsNull())});

/** Returns the new user's id. */
export const createAccount = async (
  manager: EntityManager,
  email: string,
  units: UnitSystem,
): Promise<string> => {
  const userId = randomUUID();
  const createdAt = new Date();
  await manager.insert(UserEntity, {id: userId, units, createdAt});
  await manager.insert(UserEmailEntity, {email, userId, createdAt});
  await recordAccountChange(manager, userId);
  return userId;
};

export const getAccount = async (
  manager: EntityManager,
  userId: string,
): Promise<Account> => {
  const user = await manager.findOneBy(UserEntity, {id: userId});
  if (!user) {
    throw new NotFoundApiException();
  }
  const emailRows = await manager.find(UserEmailEntity, {
    where: {userId},
    order: {createdAt: 'ASC'},
  });
  return {
    id: user.id,
    displayName: user.displayName,
    emails: emailRows.map(row => row.email),
    phone: user.phone,
    units: user.units,
    createdAt: user.createdAt.toISOString(),
  };
};

/** Takes the user's lock, so that the returned account stays current until the transaction ends. */
export const lockAccount = async (
  manager: EntityManager,
  userId: string,
): Promise<Account> => {
  await lockUser(manager, userId);
  return getAccount(manager, userId);
};
