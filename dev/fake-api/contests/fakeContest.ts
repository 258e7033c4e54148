import {randomInt} from 'node:crypto';
import type {
  Contest,
  ContestDetails,
  ContestRole,
  ContestSettings,
} from '@tailspan/core/contests/contest';
import {CONTEST_ERRORS} from '@tailspan/core/contests/errors';
import {createInviteCode} from '@tailspan/core/contests/inviteCode';
import {createErrorFactory} from '../fakeApiError';
import type {FakeStore} from '../fakeStore';
import type {FakeEntry} from './fakeEntry';

export const createContestError = createErrorFactory(CONTEST_ERRORS);

/** One contest's state. Each method keeps the members' sync feeds current. */
export class FakeContest {
  readonly joinTimesByAnglerId = new Map<string, string>();
  readonly removedAnglerIds = new Set<string>();
  readonly entries = new Map<string, FakeEntry>();
  inviteCode: string | null = null;
  areRulesLocked = false;

  constructor(
    private readonly store: FakeStore,
    readonly id: string,
    public ownerId: string,
    public settings: ContestSettings,
  ) {
    this.replaceSettings(settings);
    this.addMember(ownerId);
  }

  getRole(anglerId: string): ContestRole | null {
    if (anglerId === this.ownerId) {
      return 'organizer';
    }
    return this.joinTimesByAnglerId.has(anglerId) ? 'member' : null;
  }

  getDisplayName(anglerId: string): string {
    return this.store.accounts.get(anglerId)?.displayName ?? '';
  }

  getDetails(anglerId: string): ContestDetails {
    return {
      ...this.getRecord(anglerId),
      organizerName: this.getDisplayName(this.ownerId),
      memberCount: this.joinTimesByAnglerId.size,
      areRulesLocked: this.areRulesLocked,
    };
  }

  replaceSettings(settings: ContestSettings): void {
    if (!settings.speciesCodes.every(code => this.store.findSpecies(code))) {
      throw createContestError('species_not_found');
    }
    this.settings = settings;
    this.inviteCode =
      settings.visibility === 'private'
        ? (this.inviteCode ?? createInviteCode(randomInt))
        : null;
    this.publishRecords();
  }

  addMember(anglerId: string): void {
    if (this.removedAnglerIds.has(anglerId)) {
      throw createContestError('removed_from_contest');
    }
    if (!this.getDisplayName(anglerId)) {
      throw createContestError('display_name_required');
    }
    if (!this.joinTimesByAnglerId.has(anglerId)) {
      this.joinTimesByAnglerId.set(anglerId, new Date().toISOString());
      this.publishRecords();
    }
  }

  deleteMember(anglerId: string): void {
    this.deleteEntries(entry => entry.anglerId === anglerId);
    this.joinTimesByAnglerId.delete(anglerId);
    this.store.putRecord(anglerId, 'contest', this.id, null);
  }

  putEntry(entry: FakeEntry): void {
    this.areRulesLocked = true;
    this.entries.set(entry.record.id, entry);
    this.store.putRecord(
      entry.anglerId,
      'entry',
      entry.record.id,
      entry.record,
    );
  }

  deleteEntries(shouldDelete: (entry: FakeEntry) => boolean): void {
    for (const [entryId, entry] of this.entries) {
      if (shouldDelete(entry)) {
        this.entries.delete(entryId);
        this.store.putRecord(entry.anglerId, 'entry', entryId, null);
      }
    }
  }

  publishRecords(): void {
    for (const anglerId of this.joinTimesByAnglerId.keys()) {
      this.store.putRecord(
        anglerId,
        'contest',
        this.id,
        this.getRecord(anglerId),
      );
    }
  }

  private getRecord(anglerId: string): Contest {
    const role = this.getRole(anglerId);
    const inviteCode = role === 'organizer' ? this.inviteCode : null;
    return {id: this.id, ...this.settings, role, inviteCode};
  }
}
