import fc from 'fast-check';
import { listSchemaVariants } from './operations.js';

const textFragment = fc.constantFrom(
  ...['\0', '\ud800', '\u200b', '\u202e', '\u0e48', 'เเ', 'ํา', '๑', '🐓', 'İ', 'ﷺ', ' ', '\r\n', '..'],
  ...[
    '%',
    '_',
    '\\',
    "'",
    '"',
    ':*',
    '&',
    '!',
    '$1',
    ':viewerId',
    '{{name}}',
    '<b>',
    '__proto__',
    'constructor',
  ],
);

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: textFragment, minLength: 1, maxLength: 3 }),
  fc
    .tuple(textFragment, fc.constantFrom(20, 100, 2001))
    .map(([fragment, count]) => fragment.repeat(count / fragment.length)),
);

const number = fc.oneof(
  fc.constantFrom(
    0,
    -1,
    1,
    0.1,
    0.105,
    9.999,
    200,
    1200,
    2 ** 15,
    2 ** 31 - 1,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    5e-324,
  ),
  fc.double(),
);

const date = fc.oneof(
  fc.constantFrom(
    '0000-01-01',
    '1900-01-01',
    '1969-12-31',
    '2023-02-29',
    '2024-02-29',
    '2569-07-08',
    '2999-12-31',
    '9999-12-31',
  ),
  fc
    .date({ min: new Date('1890'), max: new Date('2100'), noInvalidDate: true })
    .map((value) => value.toISOString().slice(0, 10)),
);

const timestamp = fc
  .tuple(
    date,
    fc.constantFrom('00:00', '00:00:00', '23:59:60', '24:00:00', `23:59:59.${'9'.repeat(200)}`),
    fc.constantFrom('Z', '+07:00', '+23:59', ''),
  )
  .map(([day, time, offset]) => `${day}T${time}${offset}`);

export const anyValue = fc.oneof(
  text,
  number,
  fc.constantFrom(undefined, null, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Sort keys in the shapes that the lists use, with extreme values, whole or truncated. */
function buildCursorArbitrary(id) {
  const sortKey = fc.oneof(
    { weight: 3, arbitrary: fc.tuple(timestamp, id) },
    { weight: 1, arbitrary: fc.tuple(fc.boolean(), timestamp, id) },
    { weight: 2, arbitrary: fc.tuple(fc.oneof(date, timestamp, number), fc.oneof(id, text)) },
    { weight: 2, arbitrary: fc.oneof(number, anyValue) },
  );
  return fc.tuple(sortKey, fc.option(fc.constant(Infinity), { nil: -3 })).map(([key, end]) =>
    Buffer.from(JSON.stringify(key) ?? '')
      .toString('base64url')
      .slice(0, end),
  );
}

function buildTypedArbitrary(fieldSchema, id) {
  const [schema] = listSchemaVariants(fieldSchema);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items)
    return fc
      .array(buildTypedArbitrary(schema.items, id), { maxLength: 3 })
      .chain((items) => fc.constantFrom(items, [...items, ...items]));
  const arbitraries = {
    uuid: id,
    date,
    'date-time': timestamp,
    integer: number,
    number,
    boolean: fc.boolean(),
  };
  return arbitraries[schema.format] ?? arbitraries[[schema.type].flat()[0]] ?? text;
}

/** Most values have the field's own type, so that they pass validation and reach the service. */
export function buildFieldArbitrary({ name, schema }, resourceIds) {
  const resourceId = fc.constantFrom(...resourceIds);
  const id = fc.oneof(
    resourceId,
    resourceId.map((value) => value.toUpperCase()),
    fc.uuid(),
  );
  const typedValue = name === 'cursor' ? buildCursorArbitrary(id) : buildTypedArbitrary(schema, id);
  return fc.oneof({ weight: 3, arbitrary: typedValue }, { weight: 1, arbitrary: anyValue });
}
