import fs from 'node:fs';
import path from 'node:path';

/** Text that only the case's team may read. Fixtures put it into what they store. */
export const SECRET = 'Zanzibar7731';

/**
 * Every route, from the files in test/routes. A row is `'METHOD /path': { … }` with:
 *   request(world)  makes what it needs and gives `[address, body]`, a call that succeeds for the caller
 *   rights          the rights of which each is needed: a key, `entity.*`, or a list of keys that must all be missing
 *   outsider        the status for a caseworker who is on neither the case nor the group; no 200 may hold SECRET
 *   who             'anyone' for a route without a token; 'limited' for one that takes `world.caller`, set by `request`
 *   limited         true if a staff route also takes a limited token
 *   status          what the entitled caller gets, if not 200
 * The world has the organisation's helpers, `member` (has every right), `caseId` and `groupId`, all new for each row.
 */
export const routeRows = Object.assign(
  {},
  ...fs.readdirSync('api/test/routes').map((file) => require(path.resolve('api/test/routes', file)).default)
);

export const buildWorld = async (organisation, member) => {
  const { id: caseId } = await organisation.addCase([member], { clientName: `Mila ${SECRET}` });
  const { id: groupId } = await organisation.addGroup([member], [{ id: caseId }]);
  return { ...organisation, member, caseId, groupId };
};
