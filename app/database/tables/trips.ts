import {type Database, Q} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';
import type {OpenTrip} from '@tailspan/core/trips/openTrip';
import type {Trip, TripPoint} from '@tailspan/core/trips/trip';
import type {ApiFailure} from '../../api/apiError';
import {defineDocumentTable, DocumentModel} from '../documentTable';
import type {TableDefinition} from '../tableDefinition';
import type {Batch} from '../writeBatch';

export interface LocalTrip extends Trip {
  /** Present when the server refused the last upload or deletion. */
  refusal?: ApiFailure & {action: 'upload' | 'delete'};
}

class TripModel extends DocumentModel {
  static table = 'trips';

  @field('started_at') startedAt!: number;
}

export const tripTable = defineDocumentTable<LocalTrip, TripModel>({
  modelClass: TripModel,
  getId: ({id}) => id,
  columns: [{name: 'started_at', type: 'number'}],
  setColumns: (model, {startedAt}) => {
    model.startedAt = Date.parse(startedAt);
  },
});

class OpenTripModel extends DocumentModel {
  static table = 'open_trips';
}

/** Holds at most one row. */
export const openTripTable = defineDocumentTable<OpenTrip>({
  modelClass: OpenTripModel,
  getId: ({id}) => id,
});

interface PointRow {
  tripId: string;
  pointIndex: number;
  point: TripPoint;
}

class TripPointModel extends DocumentModel {
  static table = 'trip_points';

  @field('trip_id') tripId!: string;
  @field('point_index') pointIndex!: number;
}

const pointTable = defineDocumentTable<PointRow, TripPointModel>({
  modelClass: TripPointModel,
  getId: ({tripId, pointIndex}) => `${tripId}-${pointIndex}`,
  columns: [
    {name: 'trip_id', type: 'string', isIndexed: true},
    {name: 'point_index', type: 'number'},
  ],
  setColumns: (model, {tripId, pointIndex}) => {
    model.tripId = tripId;
    model.pointIndex = pointIndex;
  },
});

export const tripTables: TableDefinition[] = [
  tripTable,
  openTripTable,
  pointTable,
];

/** Newest first. */
export const observeTrips = (database: Database) =>
  tripTable.observe(database, Q.sortBy('started_at', Q.desc));

export const findOpenTrip = async (
  database: Database,
): Promise<OpenTrip | null> => (await openTripTable.query(database))[0] ?? null;

export const putTripPoints = (
  batch: Batch,
  tripId: string,
  startIndex: number,
  points: TripPoint[],
): Promise<void> =>
  pointTable.put(
    batch,
    points.map((point, index) => ({
      tripId,
      pointIndex: startIndex + index,
      point,
    })),
  );

/** Only the phone that recorded a trip holds its points. endIndex is exclusive. */
export const fetchTripPoints = async (
  database: Database,
  tripId: string,
  {startIndex = 0, endIndex = Number.MAX_SAFE_INTEGER} = {},
): Promise<TripPoint[]> => {
  const rows = await pointTable.query(
    database,
    Q.where('trip_id', tripId),
    Q.where('point_index', Q.between(startIndex, endIndex - 1)),
    Q.sortBy('point_index'),
  );
  return rows.map(({point}) => point);
};

export const removeTrip = async (
  batch: Batch,
  tripId: string,
): Promise<void> => {
  const pointModels = await batch.database
    .get(TripPointModel.table)
    .query(Q.where('trip_id', tripId))
    .fetch();
  pointModels.forEach(model => batch.destroy(model));
  await tripTable.remove(batch, [tripId]);
};
