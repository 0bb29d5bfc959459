import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import { convertToJsonSchema } from '@gatefold/server/http/jsonSchema';

const REPAIR_ATTEMPT_LIMIT = 200;

const STRING_CANDIDATES = [
  '100.00',
  '10:00',
  '18:00',
  '+12025550100',
  'fuzz@gatefold.test',
  'K7MP4XQ9',
  'ABC 123',
  '1392146',
  'USD',
  'Europe/Berlin',
  '2027-01',
  'k'.repeat(64),
];

const nestArray = depth => (depth === 0 ? [] : [nestArray(depth - 1)]);

export const EDGE_VALUES = [
  ...[null, true, {}, [], [null], [[]], { length: 1 }, nestArray(500), Array(300).fill(1)],
  ...[0, -0.5, -1, 0.1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308, 5e-324],
  ...[
    '',
    ' ',
    '0',
    '-1',
    '1e3',
    '9'.repeat(40),
    '9999999999.99',
    '%',
    '\\',
    "'",
    '?',
    '__proto__',
    '\u0000',
    '\ud800',
    'a\udc00b',
    '\u202e',
    '\u0301',
    'Peña 🏠',
    'x'.repeat(10_000),
  ],
  ...[
    '0000-00-00',
    '1969-12-31',
    '1970-01-01',
    '2027-02-30',
    '2199-12-31',
    '9999-12-31',
    '00:00',
    '23:59',
    '24:00',
  ],
  ...[
    '0001-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999-23:59',
    '9999-12-31T23:59:59-23:59',
  ],
];

/** Builds requests from a route's schemas. `pickItem` chooses from a list, and `pickId` by field name. */
export function createInputGenerator({ pickItem, pickId, now }) {
  let sequence = 0;

  function generateString(schema, name) {
    const timeMs = Math.ceil(now / DAY_MS) * DAY_MS + (12 + sequence++) * HOUR_MS;
    if (schema.format === 'uuid') return pickId(name);
    if (schema.format === 'date-time')
      return new Date(timeMs - pickItem([0, 0, 0, 3 * DAY_MS])).toISOString();
    if (schema.format === 'date')
      return new Date(now - pickItem([0, DAY_MS, -DAY_MS])).toISOString().slice(0, 10);
    return `Text ${pickItem([...Array(1000).keys()])}`;
  }

  function generateValue(schema, name) {
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) return generateValue(pickItem(variants), name);
    if (schema.enum || 'const' in schema) return pickItem(schema.enum ?? [schema.const]);
    switch ([schema.type].flat()[0]) {
      case 'object': {
        const fields = Object.entries(schema.properties ?? {}).filter(
          ([key]) =>
            schema.required?.includes(key) || (key !== 'cursor' && pickItem([true, false, false])),
        );
        return Object.fromEntries(fields.map(([key, field]) => [key, generateValue(field, key)]));
      }
      case 'array':
        return Array.from({ length: schema.minItems || 1 }, () =>
          generateValue(schema.items ?? {}, name),
        );
      case 'integer':
      case 'number':
        return Math.min(
          schema.maximum ?? Infinity,
          Math.max(schema.minimum ?? 0, pickItem([1, 30, 60])),
        );
      case 'boolean':
        return pickItem([true, false]);
      case 'null':
        return null;
      default:
        return generateString(schema, name);
    }
  }

  /** Tries other strings in the fields that a refinement rejects, which JSON Schema does not describe. */
  function generateValidValue(zodSchema) {
    const value = generateValue(convertToJsonSchema(zodSchema), '');
    for (let attempt = 0; attempt < REPAIR_ATTEMPT_LIMIT; attempt++) {
      const path = zodSchema.safeParse(value).error?.issues[0].path;
      const parent = path?.slice(0, -1).reduce((node, key) => node?.[key], value);
      if (!path?.length || !parent) break;
      parent[path.at(-1)] = STRING_CANDIDATES[attempt % STRING_CANDIDATES.length];
    }
    return value;
  }

  return function generateInput(route) {
    sequence = 0;
    const params = [...route.path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, resource, name]) => [
      name,
      /^id$|Id$/.test(name) ? pickId(name === 'id' ? resource : name) : '1',
    ]);
    return {
      params: Object.fromEntries(params),
      query: route.query && generateValidValue(route.query),
      body: route.binaryBodyTypes
        ? 'unit,name\nA-1,Ana'
        : route.body && generateValidValue(route.body),
    };
  };
}

function listBoundaryValues(schema) {
  const variants = schema?.anyOf ?? [schema ?? {}];
  // U+FDFA and U+1F82 grow when they are normalized or case-folded.
  const listLongestTexts = length =>
    ['x', '1', '\ufdfa', '\u1f82', '1a'].map(text => text.repeat(length / text.length));
  return variants
    .flatMap(({ minimum, maximum, maxLength }) => [
      minimum,
      maximum,
      ...(maxLength ? listLongestTexts(maxLength) : []),
    ])
    .filter(value => value !== undefined);
}

/** Yields `value` with one node at a time replaced by each edge value and each boundary of its schema. */
export function* iterateMutations(value, jsonSchema) {
  yield* EDGE_VALUES;
  yield* listBoundaryValues(jsonSchema);
  if (Array.isArray(value)) {
    yield [...value, ...value];
    for (const item of iterateMutations(value[0], jsonSchema?.items))
      yield [item, ...value.slice(1)];
  } else if (value && typeof value === 'object') {
    for (const key of new Set([
      ...Object.keys(value),
      ...Object.keys(jsonSchema?.properties ?? {}),
    ])) {
      for (const field of iterateMutations(value[key], jsonSchema?.properties?.[key]))
        yield { ...value, [key]: field };
    }
  }
}
