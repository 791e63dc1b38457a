import fc from 'fast-check';

import {emptyListing, nearView, withPage, withRows} from './listing';

const rowOf = (arrival, version = 1) => ({
  id: `row ${arrival}`,
  createdAt: String(arrival).padStart(5, '0'),
  status: 'submitted',
  version,
});
const pageOf = (arrivals, next = null) => ({items: arrivals.map(at => rowOf(at)), next});
const idsOf = ({entries}) => entries.map(({id}) => id);
const top = {startIndex: 0, endIndex: -1};

test('a page moves no row that is in or above the view, and drops or repeats none', () => {
  const arrivals = fc.subarray([...Array(30).keys()]);
  fc.assert(
    fc.property(arrivals, arrivals, fc.nat(30), (loaded, fresh, endIndex) => {
      const before = withPage(emptyListing, null, pageOf(loaded), top);
      const after = withPage(before, null, pageOf(fresh), {startIndex: 0, endIndex});
      const fixed = idsOf(before).slice(0, endIndex + 1);
      const others = [...new Set([...loaded, ...fresh])]
        .sort((one, other) => one - other)
        .map(at => rowOf(at).id)
        .filter(id => !fixed.includes(id));
      expect(idsOf(after)).toEqual([...fixed, ...others]);
    }),
    {seed: 10},
  );
});

test('a late reply does not take a row back', () => {
  const listing = withRows(withPage(emptyListing, null, pageOf([1]), top), [rowOf(1, 2)]);
  expect(withPage(listing, null, pageOf([1]), top).entries[0].row.version).toBe(2);
});

test('a refresh of 2,000 loaded rows reads only the pages near the view', () => {
  let listing = emptyListing;
  for (let first = 0; first < 2000; first += 100) {
    const arrivals = Array.from({length: 100}, (_, index) => first + index + 1);
    listing = withPage(listing, listing.next, pageOf(arrivals, String(first + 100)), top);
  }
  expect(nearView(listing, {startIndex: 940, endIndex: 950}).cursors).toEqual(['900']);
  expect(nearView(listing, {startIndex: 995, endIndex: 1005}).cursors).toEqual(['900', '1000']);
  expect(withPage(listing, '900', pageOf([901], '901'), top).next).toBe('2000');
});
