import {
  DEFAULT_CONSENT,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import type {EntityManager} from 'typeorm';
import {ConsentEntity} from './consent.entity';

export const getConsent = async (
  manager: EntityManager,
  userId: string,
): Promise<ScienceConsent> => {
  const row = await manager.findOneBy(ConsentEntity, {userId});
  if (!row) {
    return DEFAULT_CONSENT;
  }
  return {
    granted: row.granted,
    grantedAt: row.grantedAt?.toISOString() ?? null,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
  };
};
