import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import {readdirSync, readFileSync} from 'node:fs';

import {iconNames} from './iconNames';

const source = readdirSync(`${__dirname}/../..`, {recursive: true})
  .filter(file => /\.tsx?$/.test(file) && !/\.test\.|iconNames/.test(file))
  .map(file => readFileSync(`${__dirname}/../../${file}`, 'utf8'))
  .join();

test('every listed icon exists and is used', () => {
  const isUsed = name => new RegExp(`['"]${name}['"]`).test(source);
  expect(iconNames.filter(name => !(name in glyphs && isUsed(name)))).toEqual([]);
});

// The types hold our own components to the list, but Paper's take any string.
test('every icon that is named in a property is listed', () => {
  const named = [...source.matchAll(/\bicon=("[^"]+"|{[^}]+})/g)].flatMap(
    ([, value]) => value.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
  );
  expect(named).toContain('calendar');
  expect(named.filter(name => !iconNames.includes(name))).toEqual([]);
});
