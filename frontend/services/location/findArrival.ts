import type { EntranceAccess } from '../entranceAccess';
import type { Coordinates } from './locationProvider';

const ARRIVAL_RADIUS_METERS = 150;
const EARTH_RADIUS_METERS = 6_371_000;

export interface Arrival extends EntranceAccess {
  distanceMeters: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The nearest online entrance within the arrival radius, if any. The first one wins a tie. */
export function findArrival(candidates: EntranceAccess[], position: Coordinates): Arrival | null {
  const [nearest] = candidates
    .map((access) => ({ ...access, distanceMeters: getDistanceMeters(position, access.entrance) }))
    .filter(
      ({ entrance, distanceMeters }) => entrance.online && distanceMeters <= ARRIVAL_RADIUS_METERS,
    )
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return nearest ?? null;
}
