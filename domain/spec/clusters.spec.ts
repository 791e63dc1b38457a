import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {areaAround, closestSpan, clustersOf} from '../src';

const near = (middle: number) =>
  fc.integer({min: -9000, max: 9000}).map(step => middle + step / 10_000);
const anyPlaces = fc.array(fc.record({lat: near(27), lng: near(76)}), {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});
const anySpan = fc.integer({min: 0, max: 20_000}).map(step => step / 1000);

test('every place is in exactly one cluster', () => {
  holds(
    fc.property(anyPlaces, anySpan, (places, span) => {
      const clustered = clustersOf(places, span).flatMap(cluster => cluster.places);
      expect(clustered).toHaveLength(places.length);
      expect(new Set(clustered).size).toBe(places.length);
    }),
  );
});

test('zooming in only splits clusters', () => {
  holds(
    fc.property(anyPlaces, anySpan, anySpan, (places, span, further) => {
      const wider = clustersOf(places, span + further);
      for (const {places: members} of clustersOf(places, span)) {
        expect(
          wider.filter(cluster => members.some(place => cluster.places.includes(place))),
        ).toHaveLength(1);
      }
    }),
  );
});

test('showing the area around a cluster splits it, unless its places are too close to part', () => {
  holds(
    fc.property(anyPlaces, anySpan, (all, span) => {
      for (const {places} of clustersOf(all, span)) {
        const {latSpan, lngSpan} = areaAround(places);
        const shown = Math.max(latSpan, lngSpan);
        if (shown > closestSpan) expect(clustersOf(places, shown).length).toBeGreaterThan(1);
      }
    }),
  );
});

test('the area around places holds them all', () => {
  holds(
    fc.property(anyPlaces, places => {
      const area = areaAround(places);
      for (const {lat, lng} of places) {
        expect(Math.abs(lat - area.lat)).toBeLessThan(area.latSpan / 2);
        expect(Math.abs(lng - area.lng)).toBeLessThan(area.lngSpan / 2);
      }
    }),
  );
});
