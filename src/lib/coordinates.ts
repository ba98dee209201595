/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_SECOND = 1.3;
const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getWalkingMinutes(distanceMeters: number): number {
  return Math.ceil(distanceMeters / WALKING_METERS_PER_SECOND / 60);
}

export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const angle = Math.atan2((to.lon - from.lon) * Math.cos(toRadians(from.lat)), to.lat - from.lat);
  return COMPASS_DIRECTIONS.at(Math.round(angle / (Math.PI / 4))) ?? 'north';
}

/** The south-west and north-east corners around `points`, at least `minSpanDegrees` apart. */
export function getBounds(
  points: readonly Coordinates[],
  minSpanDegrees: number,
): [Coordinates, Coordinates] {
  function getRange(values: number[]): [number, number] {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, minSpanDegrees - (max - min)) / 2;
    return [min - margin, max + margin];
  }
  const [south, north] = getRange(points.map(point => point.lat));
  const [west, east] = getRange(points.map(point => point.lon));
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
