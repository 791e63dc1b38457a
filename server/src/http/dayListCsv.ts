import {stringify} from 'csv-stringify/sync';

import type {DueTest} from '../services/readDueTests';

const columns: Record<string, (test: DueTest) => string | number | null> = {
  Reference: test => test.ref,
  Name: test => test.personName,
  Age: test => test.age,
  Gender: test => test.gender,
  // The space keeps it text; Excel would show ten bare digits as 9E+09.
  Mobile: test => `${test.mobile.slice(0, 5)} ${test.mobile.slice(5)}`,
  Symptoms: test => test.symptoms.join(', ').replaceAll('_', ' '),
  'Symptoms began': test => test.onsetDate,
  'Contact with a positive case': test => (test.contactWithPositive ? 'yes' : 'no'),
  Day: test => test.slotDate,
};

/** Excel reads a file as UTF-8 only when it starts with the byte order mark. */
export function dayListCsv(tests: DueTest[]): string {
  const rows = tests.map(test => Object.values(columns).map(cellOf => cellOf(test)));
  return stringify([Object.keys(columns), ...rows], {
    bom: true,
    escape_formulas: true,
    // Where Excel splits on semicolons, one in a name would start a cell that is not escaped.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
