import { entitiesWithRights } from '../../common/entities/index.js';
import { flushEvents, listenAs } from './support/live.js';
import { useOrganisation } from './support/organisation.js';
import { readPdf } from './support/pdf.js';
import { markers, plantMarkers } from './support/plantMarkers.js';
import { buildWorld, routeRows } from './support/routeTable.js';
import { handOver } from './support/together.js';

jest.setTimeout(180_000);

const org = useOrganisation({ LOG_REQUESTS: 'true' });

let world;
let role;
let planted;
let outsider;
let sockets;
/** For each right, the addresses at which its marker shows to a member with all rights. */
let shownAt;
/** Every way to read something that works for a member with all rights, as `{ method, address, body, isPdf, takesSearch }`. */
const readings = [];

const markersIn = (text) => {
  const lowerCase = text.toLowerCase();
  return Object.keys(markers).filter((right) => lowerCase.includes(markers[right]));
};
const send = (person, { method = 'GET', address, body }) => person.send(method, address, body);
const textOf = ({ headers, bytes }) =>
  `${[...headers]} ${headers.get('content-type') === 'application/pdf' && bytes.includes('/Page') ? readPdf(bytes).text : bytes}`;

const hide = async (rights) => {
  const hidden = Object.fromEntries(rights.map((right) => [right, 'none']));
  role = await org.admin.patch(`/roles/${role.id}`, { version: role.version, rights: { ...org.roles.Administrator.rights, ...hidden } });
};

/** For each of the rights whose marker the person can find, the addresses at which it shows. */
const leaks = async (person, rights, among) => {
  const found = {};
  for (const reading of among) {
    for (const right of markersIn(textOf(await send(person, reading)))) if (rights.includes(right)) (found[right] ??= []).push(reading.address);
  }
  return found;
};

const withQuery = (address, query) => {
  const url = new URL(address, 'http://localhost');
  for (const [key, value] of Object.entries(query)) url.searchParams.set(key, value);
  return url.pathname + url.search;
};

// The row's own request, and the same route pointed at each planted record.
const addressesOf = async (route, queryKeys) => {
  const path = route.slice('GET '.length);
  const [own] = await routeRows[route].request(await buildWorld(org, world.member));
  const { caseId, groupId } = world;
  const filters = [{}, { caseId }, { groupId }, { goalId: planted.find((record) => record.path === '/goals').id }, { audience: 'client' }];
  const periods = [{}, { from: Date.UTC(2025, 2, 1), to: Date.UTC(2025, 3, 1) }, { from: '2025-01-01', to: '2025-12-31' }];
  const queries = filters
    .flatMap((filter) => periods.map((period) => ({ ...filter, ...period })))
    .filter((query) => Object.keys(query).every((key) => queryKeys.includes(key)));
  const bases = path.includes(':') ? [...planted.map(({ id }) => id), groupId].map((id) => path.replace(':id', id)) : [path];
  const pointed = bases.flatMap((base) => queries.map((query) => withQuery(base, query)));
  return [...new Set([...(path.includes(':') ? [] : [own]), ...pointed])];
};

beforeAll(async () => {
  const member = await org.addWorker({ role: 'Administrator', rights: {} });
  role = await org.admin.get(`/roles/${member.roleIds[0]}`);
  world = await buildWorld(org, member);
  outsider = await org.addWorker();
  // In the same group, which opens the group's own records and not its cases.
  const { version } = await org.admin.get(`/groups/${world.groupId}`);
  await org.admin.patch(`/groups/${world.groupId}`, { version, memberUserIds: [member.id, outsider.id] });
  sockets = { member: await listenAs(org.server, member), outsider: await listenAs(org.server, outsider) };
  planted = await plantMarkers(world);

  for (const [route, { query }] of Object.entries(await org.server.inputKeys())) {
    if (!route.startsWith('GET') || routeRows[route].who) continue;
    for (const address of await addressesOf(route, query)) {
      const { status, bytes } = await member.send('GET', address);
      if (status === 200) readings.push({ address, isPdf: bytes.includes('/Page'), takesSearch: query.includes('q') });
    }
  }
  // A stale patch is answered with the current record.
  for (const { path, id } of planted) readings.push({ method: 'PATCH', address: `${path}/${id}`, body: { version: 0 } });
  shownAt = await leaks(member, everyRight, answers());
});
afterAll(() => Object.values(sockets).forEach((socket) => socket.close()));

const answers = () => readings.filter(({ isPdf }) => !isPdf);
const pdfs = () => readings.filter(({ isPdf }) => isPdf);
const everyRight = Object.keys(markers);

const searchHits = async (person, right) => {
  const hits = [];
  for (const { address } of readings.filter(({ takesSearch }) => takesSearch)) {
    const { data } = await person.send('GET', withQuery(address, { q: markers[right] }));
    if (data?.length) hits.push(address);
  }
  return hits;
};

test('with all rights, a member finds every marker, and the main ones in exports and by search', async () => {
  expect(Object.keys(shownAt).sort()).toEqual(everyRight.toSorted());
  const main = ['case.clientName', 'entry.text', 'contact.name'];
  expect(Object.keys(await leaks(world.member, main, pdfs())).sort()).toEqual(main.toSorted());
  for (const right of main) expect(await searchHits(world.member, right)).not.toEqual([]);
});

test('a worker of another team finds none, in any answer, export or search', async () => {
  expect(await leaks(outsider, everyRight, readings)).toEqual({});
  for (const right of everyRight) expect([right, await searchHits(outsider, right)]).toEqual([right, []]);
});

test('the administration finds only the register and contacts', async () => {
  const isOpenToThem = (right) => {
    const [name, key] = right.split('.');
    return name === 'contact' || (name === 'case' && !entitiesWithRights.case.fields[key]?.teamOnly);
  };
  expect(
    await leaks(
      org.admin,
      everyRight.filter((right) => !isOpenToThem(right)),
      readings
    )
  ).toEqual({});
});

test.each(everyRight.map((right) => [right.replace(/[\w-]{36}/, '<own field>'), right]))(
  '%s, when it alone is hidden, is gone from the answers that had it and from search',
  async (_, right) => {
    await hide([right]);
    const showing = answers().filter(({ address }) => shownAt[right].includes(address));
    expect(await leaks(world.member, [right], showing)).toEqual({});
    expect(await searchHits(world.member, right)).toEqual([]);
  }
);

test.each([0, 1, 2])('hidden fields are in no answer or export and not on a handed-over device, third %i', async (third) => {
  const rights = everyRight.filter((_, index) => index % 3 === third);
  // Nobody can hand over a text that they may not write.
  await hide(rights.filter((right) => right !== 'entry.text'));
  const device = await handOver(world, world.member, { entryId: planted.findLast(({ path }) => path === '/entries').id });
  await hide(rights);
  expect(await leaks(world.member, rights, readings)).toEqual({});
  expect(await leaks(device, rights, [{ address: '/together' }])).toEqual({});
});

test("no event, no line of the log and nothing on the server's console holds a marker", async () => {
  await flushEvents(org, sockets.member, sockets.outsider);
  expect(sockets.member.named('entry.changed').length).toBeGreaterThan(0);
  expect(markersIn(JSON.stringify([sockets.member.events, sockets.outsider.events]))).toEqual([]);
  expect(sockets.outsider.events.filter((event) => JSON.stringify(event).includes(world.caseId))).toEqual([]);

  expect(markersIn(JSON.stringify([await org.server.sql('SELECT * FROM log'), await org.server.sql('SELECT * FROM notices')]))).toEqual([]);
  expect(org.server.output()).toContain('GET /entries 200');
  expect(markersIn(org.server.output())).toEqual([]);
});
