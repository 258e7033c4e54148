import {Q} from '@nozbe/watermelondb';
import {getSearchWords} from './searchText';

/** An absent, null, false or empty field does not filter. */
export interface CatchFilter {
  catchIds?: string[];
  speciesCodes?: string[];
  /** Inclusive `YYYY-MM-DD` bounds of the day at the place of capture. */
  fromDay?: string | null;
  toDay?: string | null;
  /** Every word must occur in the notes, in any case, with or without accents. */
  searchText?: string;
  tripId?: string | null;
  isMeasured?: boolean;
  hasLocation?: boolean;
}

export const getFilterClauses = (filter: CatchFilter): Q.Clause[] => {
  // LokiJS uses an index only for the first condition, so indexed columns come first.
  const clauses: Q.Clause[] = [];
  if (filter.tripId) {
    clauses.push(Q.where('trip_id', filter.tripId));
  }
  if (filter.speciesCodes?.length) {
    clauses.push(Q.where('species_code', Q.oneOf([...filter.speciesCodes])));
  }
  if (filter.catchIds?.length) {
    clauses.push(Q.where('id', Q.oneOf([...filter.catchIds])));
  }
  if (filter.fromDay) {
    clauses.push(Q.where('capture_day', Q.gte(filter.fromDay)));
  }
  if (filter.toDay) {
    clauses.push(Q.where('capture_day', Q.lte(filter.toDay)));
  }
  if (filter.isMeasured) {
    clauses.push(Q.where('status', 'measured'));
  }
  if (filter.hasLocation) {
    clauses.push(Q.where('has_location', true));
  }
  for (const word of getSearchWords(filter.searchText ?? '')) {
    clauses.push(Q.where('search_text', Q.includes(word)));
  }
  return clauses;
};
