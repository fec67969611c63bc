import { api } from '../services/api';
import { signInState } from '../services/signInState';
import { askAhead, useAllRows, useData, usePages } from './reading';
import { refresh } from './refresh';
import { createRecord, patchRecord } from './writing';

/** The queries and writes of an entity's routes at `path`. Its queries refetch on `events`, and its writes count as the first of them. */
export const recordsAt = (path, entity, events) => {
  const written = async (writing) => {
    const { queryClient } = signInState.get();
    const record = await writing;
    const queryKey = [`${path}/${record?.id}`, 'data', undefined];
    if (queryClient?.getQueryData(queryKey)) queryClient.setQueryData(queryKey, (cached) => ({ ...cached, ...record }));
    refresh({ event: events[0], caseId: record?.caseId });
    return record;
  };

  return {
    entity,
    usePages: (params, options) => usePages(path, params, { events, ...options }),
    askAhead: (params) => askAhead(path, params, { events }),
    useAll: (params, options) => useAllRows(path, params, { events, ...options }),
    useOne: (id, options) => useData(`${path}/${id}`, undefined, { events, enabled: Boolean(id), ...options }),
    useHistory: (id) => usePages(`${path}/${id}/history`, undefined, { events }),
    create: (values) => written(createRecord(entity, path, values)),
    patch: (base, changes) => written(patchRecord(entity, `${path}/${base.id}`, base, changes)),
    /** With `version`, a draft that has changed since is kept, and the error has it as `current`. */
    remove: (id, version) => written(api.delete(`${path}/${id}`, undefined, { params: { version } })),
    /** An action route, such as `/appointments/:id/confirm`. */
    act: (id, action, body) => written(api.post(`${path}/${id}/${action}`, body)),
    /** Wraps any other call that changes these records. */
    written,
  };
};
