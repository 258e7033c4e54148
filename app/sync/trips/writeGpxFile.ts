import {formatGpx, getGpxFileName} from '@tailspan/core/trips/gpx';
import type {Trip, TripPoint, TripPoints} from '@tailspan/core/trips/trip';
import {fetchTripPoints} from '../../database/tables/trips';
import type {AccountResources} from '../../session/accountContext';

class IncompleteTripError extends Error {
  readonly code = 'trip_incomplete';
}

export const getGpxDirectory = ({directory}: AccountResources) =>
  `${directory}/gpx`;

const loadPoints = async (
  {database, client}: AccountResources,
  {id, pointCount}: Trip,
): Promise<TripPoint[]> => {
  const localPoints = await fetchTripPoints(database, id);
  if (localPoints.length === pointCount) {
    return localPoints;
  }
  const {points} = (await client.get<TripPoints>(`/trips/${id}/points`)).data;
  if (points.length < pointCount) {
    throw new IncompleteTripError(
      `The server has ${points.length} of ${pointCount} points of trip ${id}`,
    );
  }
  return points;
};

/** Replaces the previous export, and resolves to the new file's name. */
export const writeGpxFile = async (
  resources: AccountResources,
  trip: Trip,
): Promise<string> => {
  const {files} = resources.device;
  const gpx = formatGpx(trip, await loadPoints(resources, trip));
  const fileName = `${getGpxDirectory(resources)}/${getGpxFileName(trip)}`;
  await files.deletePath(getGpxDirectory(resources));
  await files.writeTextFile(fileName, gpx);
  return fileName;
};
