import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'statistics.title', defaultMessage: 'Statistics'},
  emptyTitle: {
    id: 'statistics.emptyTitle',
    defaultMessage: 'Nothing to count yet',
  },
  emptyMessage: {
    id: 'statistics.emptyMessage',
    defaultMessage:
      'Measure a fish to see your personal bests, and the months and hours when you catch most.',
  },
  catchCount: {id: 'statistics.catchCount', defaultMessage: 'Fish measured'},
  species: {id: 'statistics.species', defaultMessage: 'Species'},
  bests: {id: 'statistics.bests', defaultMessage: 'Personal bests'},
  longest: {id: 'statistics.longest', defaultMessage: 'Longest'},
  ofRecord: {id: 'statistics.ofRecord', defaultMessage: 'Of record'},
  speciesCatchCount: {
    id: 'statistics.speciesCatchCount',
    defaultMessage: '{count, plural, one {# catch} other {# catches}}',
  },
  recordSource: {
    id: 'statistics.recordSource',
    defaultMessage:
      'The record is the longest published length of the species, not an angling record. Source: {sources}',
  },
  byMonth: {id: 'statistics.byMonth', defaultMessage: 'Catches by month'},
  byHour: {id: 'statistics.byHour', defaultMessage: 'Catches by hour'},
  bestMonth: {id: 'statistics.bestMonth', defaultMessage: 'Best month'},
  bestHour: {id: 'statistics.bestHour', defaultMessage: 'Best hour'},
});
