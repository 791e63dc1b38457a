import {bundledCatalogues as catalogues} from '../utils/catalogues';

/** Each key, with the placeholders in its text. */
function outline(entry, path = '') {
  if (typeof entry === 'string') {
    const placeholders = [...new Set(entry.match(/{{.*?}}/g))].sort();
    return [`${path} ${entry.trim() ? placeholders.join('') : 'is empty'}`];
  }
  return Object.entries(entry)
    .flatMap(([key, inner]) => outline(inner, `${path}.${key}`))
    .sort();
}

test('English and Hindi have the same keys and placeholders', () => {
  expect(outline(catalogues.hi)).toEqual(outline(catalogues.en));
});
