import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize } from 'sequelize';
import { sequelize } from './sequelize.js';

const context = new AsyncLocalStorage();

// The embedded database has one connection, so a query that missed its transaction would wait for ever.
Sequelize.useCLS({
  run: (work) => context.run(new Map(), work),
  bind: (work) => AsyncLocalStorage.bind(work),
  get: (key) => context.getStore()?.get(key),
  set: (key, value) => context.getStore()?.set(key, value),
});

export const currentTransaction = () => context.getStore()?.get('transaction');

export const outsideTransaction = (work) => context.run(new Map(), work);

/** Runs `work` in a transaction, joining the current one if there is one. Keep slow work such as hashing outside. */
export const inTransaction = (work) => {
  if (currentTransaction()) return work();
  return sequelize.transaction(async () => {
    const batches = new Map();
    context.getStore().set('batches', batches);
    const result = await work();
    for (const [write, items] of batches) await write(items);
    return result;
  });
};

/** Collects `item` for one call of `write(items)` just before the commit. Outside a transaction it is written at once. */
export const withCommit = async (write, item) => {
  if (!currentTransaction()) return write([item]);
  const batches = context.getStore().get('batches');
  if (!batches.has(write)) batches.set(write, []);
  batches.get(write).push(item);
};
