import fc from 'fast-check';

import { buildEntrance, buildMembership } from '../../../testing/fixtures';
import { findArrival } from '../findArrival';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const POSITION = { lat: 48.85, lng: 2.35 };

function buildCandidate(distanceMeters: number, online = true) {
  const lat = POSITION.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE;
  return {
    entrance: buildEntrance({ id: String(distanceMeters), lat, lng: POSITION.lng, online }),
    membership: buildMembership(),
  };
}

test('finds an entrance at 149 m', () => {
  expect(findArrival([buildCandidate(149)], POSITION)?.distanceMeters).toBeCloseTo(149);
});

test('ignores an entrance at 151 m', () => {
  expect(findArrival([buildCandidate(151)], POSITION)).toBeNull();
});

test('skips a nearer entrance that is offline', () => {
  const arrival = findArrival([buildCandidate(5, false), buildCandidate(60)], POSITION);

  expect(arrival?.entrance.id).toBe('60');
});

test('picks the smallest distance in any order', () => {
  const distances = fc.uniqueArray(fc.integer({ min: 0, max: 149 }), { minLength: 1 });
  fc.assert(
    fc.property(distances, (meters) => {
      const arrival = findArrival(
        meters.map((distance) => buildCandidate(distance)),
        POSITION,
      );
      expect(arrival?.entrance.id).toBe(String(Math.min(...meters)));
    }),
    { seed: 1 },
  );
});
