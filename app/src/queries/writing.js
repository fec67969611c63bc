import { changesFrom, same } from '../../../common/same.js';
import { api } from '../services/api';

// Of a `perKey` field only the keys that are sent count.
const differs = (entity, key, sent, a, b) =>
  entity.fields[key]?.perKey ? Object.keys(sent ?? {}).some((inner) => !same(a?.[inner], b?.[inner])) : !same(a, b);

/** What a PATCH must send to turn the record into `values`. */
export const patchFor = (entity, record, values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([key, value]) => entity.fields[key] && !entity.fields[key].fixed && differs(entity, key, value, value, record[key]))
      .map(([key, value]) => [key, entity.fields[key].perKey ? changesFrom(record[key] ?? {}, value) : value])
  );

/**
 * Sends changes to the record `base`. If someone else changed other fields meanwhile, it sends them again by itself.
 * If they changed the same ones, the error has their record as `current` and those fields' keys as `clashes`.
 */
export const patchRecord = async (entity, path, base, changes) => {
  try {
    return await api.patch(path, { version: base.version, ...changes });
  } catch (error) {
    const { current } = error;
    if (!current || current.version === base.version) throw error;
    const remaining = patchFor(entity, current, changes);
    const keys = Object.keys(remaining);
    if (!keys.length) return current;
    const clashes = keys.filter((key) => differs(entity, key, remaining[key], base[key], current[key]));
    if (clashes.length) throw Object.assign(error, { clashes });
    return patchRecord(entity, path, current, remaining);
  }
};

const unanswered = new Set();

/** `values` has the id, so a retry makes no second record. The first try may have arrived, so a retry patches whatever differs. */
export const createRecord = async (entity, path, values) => {
  const isRetry = unanswered.has(values.id);
  const stored = await api.post(path, values).catch((error) => {
    if (error.code === 'offline') unanswered.add(values.id);
    throw error;
  });
  const changes = isRetry ? patchFor(entity, stored, values) : {};
  const record = Object.keys(changes).length ? await patchRecord(entity, `${path}/${stored.id}`, stored, changes) : stored;
  unanswered.delete(values.id);
  return record;
};
