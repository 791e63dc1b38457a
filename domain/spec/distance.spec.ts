import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {byDistance, distanceKm, nearby} from '../src';

const degrees = (limit: number) => fc.double({min: -limit, max: limit, noNaN: true});
const anyPoint = fc.record({lat: degrees(90), lng: degrees(180)});
const origin = {lat: 0, lng: 0};

test('known distances come out to 0.1 km, across the date line and to the antipodes too', () => {
  expect(distanceKm(origin, {lat: 1, lng: 0})).toBe(111.2);
  expect(distanceKm({lat: 60, lng: 0}, {lat: 60, lng: 1})).toBe(55.6);
  expect(distanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5})).toBe(111.2);
  expect(distanceKm(origin, {lat: 0, lng: 180})).toBe(20015.1);
});

test('a distance is the same both ways, and no detour is shorter', () => {
  holds(
    fc.property(anyPoint, anyPoint, anyPoint, (from, via, to) => {
      expect(distanceKm(from, from)).toBe(0);
      expect(distanceKm(from, to)).toBe(distanceKm(to, from));
      const rounding = 0.2;
      expect(distanceKm(from, to)).toBeLessThan(
        distanceKm(from, via) + distanceKm(via, to) + rounding,
      );
    }),
  );
});

test('nearby places are the nearest 50 within 50 km, nearest first', () => {
  const around = fc.record({lat: degrees(0.5), lng: degrees(0.5)});
  holds(
    fc.property(fc.array(around, {maxLength: 150, size: 'max'}), places => {
      const all = places.map(place => distanceKm(origin, place)).sort((one, other) => one - other);
      expect(byDistance(places, origin).map(({km}) => km)).toEqual(all);
      expect(nearby(places, origin).map(({km}) => km)).toEqual(
        all.filter(km => km <= 50).slice(0, 50),
      );
    }),
  );
});

test('a place at 50.0 km is nearby, and one at 50.1 km is not', () => {
  const places = [0.4497, 0.4506].map(lat => ({lat, lng: 0}));
  expect(nearby(places, origin)).toEqual([{...places[0], km: 50}]);
});
