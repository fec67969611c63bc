import express from 'express';
import { limits } from '../../../common/limits.js';
import * as schemas from '../../../common/schemas.js';
import { parseInput, requireRight } from '../access/checks.js';
import { Page } from '../db/paging.js';
import { inTransaction } from '../db/transaction.js';
import { notFound } from '../errors.js';
import { identify } from './identify.js';
import { requireStorable } from './storable.js';

const DEADLOCK = '40P01';

const parseJson = express.json({ limit: limits.jsonBytes });

const readBody = (request, response) =>
  new Promise((resolve, reject) => {
    parseJson(request, response, (error) => (error ? reject(error) : resolve(request.body ?? {})));
  });

const parseIds = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([key, value]) => {
      const { success, data } = schemas.id.safeParse(value);
      if (!success) throw notFound();
      return [key, data];
    })
  );

// Two copies of one create can both find nothing stored. The loser then trips over the id or over a rule that the winner
// has just used up. It runs again, and is answered as a repeat. The loser of a deadlock runs again too.
const mayHaveLostRace = (error, sent) => {
  const { constraint, code } = error.original ?? error;
  return constraint?.endsWith('_pkey') || code === DEADLOCK || (error.status === 409 && Boolean(sent?.id));
};

const handlerOf = (method, options, work) => {
  const changes = method !== 'get';
  const { who = 'staff', right, level = changes ? 'write' : 'read', transaction = changes } = options;
  if (right === undefined) throw new Error('A route must name its right, or null for none.');

  return async (request, response) => {
    const viewer = who === 'anyone' ? null : await identify(request, who);
    if (right) requireRight(viewer, right, level);

    const params = parseIds(request.params);
    const query = options.query && parseInput(options.query, requireStorable(request.query));
    const sent = changes ? requireStorable(await readBody(request, response)) : undefined;
    const body = options.body ? parseInput(options.body, sent, options.labels) : sent;

    const call = () => work({ viewer, params, query, body, request, response });
    const attempt = transaction ? () => inTransaction(call) : call;
    const result = await attempt().catch((error) => (mayHaveLostRace(error, sent) && !request.is('multipart') ? attempt() : Promise.reject(error)));
    if (!response.headersSent) response.json(result instanceof Page ? result : { data: result ?? null });
  };
};

const declare = (method) => (path, options, work) => ({ method, path, options, handler: handlerOf(method, options, async (input) => work(input)) });

/**
 * Declares a route: who, which right, which input, the work.
 *   who          'staff' by default, 'anyone', or another kind in identify.js
 *   right        a right's key, an entity, a list of which any one will do, or null
 *   level        'read' for a GET and otherwise 'write', unless given
 *   query, body  zod schemas, with `labels` for their fields; a store's create and patch check the body themselves
 *   transaction  true for all but a GET; false where the work is slow and opens its own
 * Every path parameter is a UUID. The work returns the answer's data or a Page, or sends the response itself.
 */
export const route = { get: declare('get'), post: declare('post'), put: declare('put'), patch: declare('patch'), delete: declare('delete') };
