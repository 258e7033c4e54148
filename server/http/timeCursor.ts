import {idSchema} from '@tailspan/core/api/fields';
import {InvalidInputError} from '@tailspan/core/api/parseInput';

/** A position in a list ordered by time, then id. The column must have millisecond precision. */
export interface TimeCursor {
  time: Date;
  id: string;
}

export const formatTimeCursor = ({time, id}: TimeCursor): string =>
  `${time.getTime()}_${id}`;

export const parseTimeCursor = (cursor: string): TimeCursor => {
  const [, epochMs, id] = /^(\d{1,15})_(.+)$/.exec(cursor) ?? [];
  if (!idSchema.isValidSync(id)) {
    throw new InvalidInputError({cursor: 'invalid_cursor'});
  }
  return {time: new Date(Number(epochMs)), id};
};
