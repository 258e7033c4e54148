import {deleteCatch} from '../../app/sync/catches/deleteCatch';
import {editCatch} from '../../app/sync/catches/editCatch';
import type {HeadlessPhone} from '../../dev/headless-phone/headlessPhone';
import {
  type CannedResult,
  embedCannedResult,
} from '../../dev/server/cannedMeasurer';
import type {RandomSource} from './randomSource';

const SPECIES_CODES = ['bluegill', 'northern-pike', 'rainbow-trout', null];

/** What every copy of a catch must hold at the end. */
export interface ExpectedCatch {
  id: string;
  status: 'measured' | 'failed';
  lengthMm: number | null;
  notes?: string;
  speciesCode?: string | null;
  isSaved?: boolean;
}

/** Acts on the phones, and records the expected journal independently of the app. */
export class SimulatedAngler {
  readonly expectedCatches = new Map<string, ExpectedCatch>();

  constructor(
    private readonly random: RandomSource,
    private readonly photo: Buffer,
  ) {}

  async captureCatch(
    phone: HeadlessPhone,
    result: CannedResult = {},
  ): Promise<string> {
    const lengthMm = 100 + this.random.getInteger(900);
    const id = await phone.capture(
      embedCannedResult(this.photo, {lengthMm, ...result}),
      {
        location: this.createLocation(),
      },
    );
    this.expectedCatches.set(
      id,
      result.failReason
        ? {id, status: 'failed', lengthMm: null}
        : {id, status: 'measured', lengthMm},
    );
    return id;
  }

  /**
   * One phone edits notes and the other the species, so the last value of each is
   * known. Both move the pin, where they only have to converge on one value.
   */
  async editCatch(phone: HeadlessPhone, phoneIndex: number): Promise<void> {
    const expectedCatch = await this.pickRecentCatch(phone);
    if (expectedCatch?.status !== 'measured') {
      return;
    }
    const edit =
      phoneIndex === 0
        ? {notes: `Note ${this.random.getInteger(1_000_000)}`, isSaved: true}
        : {speciesCode: this.random.pickItem(SPECIES_CODES)};
    await editCatch(phone.context, expectedCatch.id, {
      ...edit,
      ...this.createLocation(),
    });
    Object.assign(expectedCatch, edit);
  }

  async deleteCatch(phone: HeadlessPhone): Promise<void> {
    const expectedCatch = await this.pickRecentCatch(phone);
    if (expectedCatch) {
      await deleteCatch(phone.context, expectedCatch.id);
      this.expectedCatches.delete(expectedCatch.id);
    }
  }

  private createLocation() {
    return {
      lat: 45 + this.random.getFraction(),
      lon: -94 + this.random.getFraction(),
    };
  }

  /** Recent catches are the ones still in flight. The other phone may have deleted the selected one. */
  private async pickRecentCatch(
    phone: HeadlessPhone,
  ): Promise<ExpectedCatch | undefined> {
    const summary = this.random.pickItem(
      (await phone.listCatches()).slice(0, 8),
    );
    return (
      summary &&
      (this.expectedCatches.get(summary.id) ?? {
        id: summary.id,
        status: 'measured',
        lengthMm: null,
      })
    );
  }
}
