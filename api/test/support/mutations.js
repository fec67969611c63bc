import fc from 'fast-check';
import * as organisation from '../../../common/entities/organisation.js';
import { entitiesWithRights } from '../../../common/entities/index.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const nested = (depth) => (depth ? [nested(depth - 1)] : 1);
const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

// No field takes these.
const unfit = ['a\0b', 'a\ud800b', ['\0'], { '\udc00': 1 }, nested(50), 'long '.repeat(20_001), 1e308, -(2 ** 63)];

// Some field may take these.
const odd = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 8.64e15, Date.UTC(1900, 0, 1), Date.UTC(2200, 0, 1) - 1],
  ...['', ' \uFFFC', "'; --", '%_\\', '$1 :x', '& | ! ( :*', '__proto__', 'constructor', '=1+1', '🧡'.repeat(90), 'x'.repeat(4000)],
  ...['0000-00-00', '2023-02-30', '1900-01-01', '2199-12-31', '275760-09-13', UNKNOWN_ID],
  ...[[], [null], [[]], [{}], [''], [UNKNOWN_ID], Array(501).fill(UNKNOWN_ID), {}, { toString: 1, length: 2 }, { [UNKNOWN_ID]: 1 }],
  ...[JSON.parse('{"__proto__":{"admin":true}}'), asCursor(['x', 'y']), asCursor([1e30, UNKNOWN_ID]), asCursor('ab'), asCursor(['\0'])],
];

const entities = [...Object.values(entitiesWithRights), ...Object.values(organisation)];

// A store checks its own body, so its route declares no keys. They are those of the entity that the path is named after.
const storeKeys = (route) => {
  const [, start] = route.match(/^(?:POST|PATCH) \/([a-z]{4})[^/]*(?:\/:id)?$/) ?? [];
  const named = entities.filter(({ name }) => name.startsWith(start));
  return named.flatMap((entity) => Object.keys((route.startsWith('POST') ? entity.createSchema : entity.patchSchema).shape));
};

const pathsIn = (value) =>
  typeof value === 'object' && value ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((rest) => [key, ...rest])]) : [];

const withValueAt = (container, [key, ...rest], value) =>
  Object.assign(Array.isArray(container) ? [...container] : { ...container }, {
    [key]: rest.length ? withValueAt(container[key], rest, value) : value,
  });

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

const partsOf = (address, body) => {
  const { pathname, searchParams } = new URL(address, 'http://localhost');
  return { path: pathname.split('/'), query: Object.fromEntries(searchParams), body: body instanceof FormData ? Object.fromEntries(body) : body };
};

/** Changes of one place in a route's good request: `{ place, value }`, where a place is a path such as ['body', 'text']. */
export const mutationsOf = (route, [address, body], declared) => {
  const parts = partsOf(address, body);
  const bodyKeys = route.startsWith('GET') ? [] : [...declared.body, ...storeKeys(route), 'surplus'];
  const places = [
    ...route.split('/').flatMap((segment, index) => (segment.startsWith(':') ? [['path', index]] : [])),
    ...[...declared.query, 'surplus'].map((key) => ['query', key]),
    ...[...bodyKeys.map((key) => [key]), ...pathsIn(parts.body)].map((path) => ['body', ...path]),
  ];
  const value = fc.oneof({ arbitrary: fc.constantFrom(...unfit), weight: 2 }, { arbitrary: fc.constantFrom(...odd), weight: 6 }, fc.jsonValue());
  return fc.record({ place: fc.constantFrom(...places), value });
};

/** The address and body of the good request with the change made. */
export const applyMutation = ([address, body], { place, value }) => {
  // A line of a request is limited to 16 kB, and has no way to carry half a surrogate pair.
  const inAddress = (part) => encodeURIComponent(String(asText(part)).slice(0, 1000).toWellFormed());
  const parts = withValueAt(partsOf(address, body), place, value);
  const query = Object.entries(parts.query).filter(([, part]) => part !== undefined);
  const path = place[0] === 'path' ? parts.path.with(place[1], `-${inAddress(value)}`) : parts.path;
  const changed = `${path.join('/')}?${query.map(([key, part]) => `${key}=${inAddress(part)}`).join('&')}`;
  if (!(body instanceof FormData)) return [changed, parts.body];

  const form = new FormData();
  for (const [key, part] of Object.entries(parts.body)) if (part !== undefined) form.append(key, part instanceof Blob ? part : asText(part));
  return [changed, form];
};

/** Whether the change must be refused whatever the route: a broken id, an unfit value, or another type for a text or number. */
export const mustBeRefused = ([, body], { place: [part, ...path], value }, declared) => {
  if (part === 'path') return true;
  if (part === 'query') return value === unfit[0] && declared.query.length > 0;
  const original = path.reduce((inner, key) => inner?.[key], body);
  if (body instanceof FormData || (path[0] === 'surplus' && typeof value !== 'string')) return false;
  if (unfit.slice(0, 2).includes(value)) return true;
  return original !== undefined && (unfit.includes(value) || (Boolean(value) && typeof value !== typeof original && !asText(value).match(/^\s/)));
};
