import fc from 'fast-check';

// prettier-ignore
const awkwardTexts = [
  '', ' ', '\0', 'Anu\0Rao', 'Anu \ud800 Rao ten long', '\udfff', '\u202eAnu', 'Anu\nRao', '\u0301\u0301',
  '%', '_', '\\', '\\u0000', "'; drop table users; --", '{"a"}', '__proto__', 'constructor', 'null',
  'true', 'NaN', '-1', '0', '1e309', '2147483648', '9223372036854775808', '९९', '0000-00-00', '0000-01-01',
  '2021-02-30', '9999-12-31', '+275760-09-13', '2021-05-10T00:00Z', '999999999.9999-99-99',
  '00000000-0000-0000-0000-000000000000', '5F3C1B0A-8D2E-4C7F-9A61-0B1C2D3E4F50', 'submitted,,open',
  '\ufdfa'.repeat(60), '\u{1d160}'.repeat(30), '😷'.repeat(255), 'x'.repeat(1001),
];
const awkwardNumbers = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308];

const text = fc.oneof(
  {arbitrary: fc.constantFrom(...awkwardTexts), weight: 4},
  {arbitrary: fc.string({unit: 'binary'}), weight: 1},
);
const scalar = fc.oneof(text, text, fc.constantFrom(null, true, undefined, ...awkwardNumbers));
const value = fc.oneof(
  scalar,
  scalar,
  fc.array(scalar, {maxLength: 3}),
  fc.jsonValue({maxDepth: 2}),
);

/** A sound value with one part spoiled, so that the call gets past the checks of the others. */
function spoiled(sound: any, otherKeys: string[] = []): fc.Arbitrary<unknown> {
  const keys = [...new Set([...Object.keys(typeof sound === 'object' ? sound : {}), ...otherKeys])];
  if (keys.length === 0) return value;
  const inPart = fc
    .constantFrom(...keys)
    .chain(key =>
      spoiled(sound[key]).map(part => Object.assign(structuredClone(sound), {[key]: part})),
    );
  return fc.oneof({arbitrary: inPart, weight: 7}, {arbitrary: value, weight: 1});
}

function brokenUploads() {
  const start = '--edge\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\n';
  return fc.record({
    body: fc
      .tuple(fc.constantFrom('', start), text, fc.constantFrom('', '\r\n--edge--\r\n'))
      .map(parts => parts.join('')),
    headers: fc
      .constantFrom('; boundary=edge', '; boundary=edge', '')
      .map(boundary => ({'content-type': `multipart/form-data${boundary}`})),
  });
}

/** Ways to spoil a sound call, given its route's entry in the reference. */
export function spoilings(sound: any, entry: any): fc.Arbitrary<any> {
  const named = (place: string): string[] =>
    (entry.parameters ?? []).filter((one: any) => one.in === place).map((one: any) => one.name);
  const fields = entry.requestBody?.content['application/json']?.schema.properties ?? {};
  const inBody =
    sound.body instanceof FormData
      ? brokenUploads()
      : spoiled(sound.body ?? {}, Object.keys(fields)).map(body => ({body: JSON.stringify(body)}));
  const inQuery = fc
    .tuple(
      fc.constantFrom('unknown', ...named('query')),
      fc.array(text, {minLength: 1, maxLength: 2}),
    )
    .map(([name, values]) => ({
      query: [
        ...Object.entries({...sound.query}).filter(([key]) => key !== name),
        ...values.map(one => [name, one]),
      ],
    }));
  const inHeader = fc
    .tuple(
      fc.constantFrom(
        'authorization',
        'content-type',
        'if-none-match',
        'accept-encoding',
        ...named('header'),
      ),
      fc.stringMatching(/^[!-~\xa1-\xff]{1,300}$/),
    )
    .map(([name, sent]) => ({headers: {[name]: sent}}));
  const inId = text.map(id => ({id: new URLSearchParams({id}).toString().slice(3)}));
  return fc.oneof(
    {arbitrary: inBody, weight: entry.requestBody ? 15 : 0},
    {arbitrary: inQuery, weight: 1 + 3 * named('query').length},
    {arbitrary: inHeader, weight: 1},
    {arbitrary: inId, weight: named('path').length},
  );
}
