import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize } from 'sequelize';

const context = new AsyncLocalStorage();

/** The transaction that the running code is in, as `{ connection, collected }`. Work that outlives it is outside. */
export const currentTransaction = () => {
  const transaction = context.getStore();
  return transaction?.isOver ? undefined : transaction;
};

export const withinTransaction = (transaction, work) => context.run(transaction, work);

export const outsideTransaction = (work) => context.run(undefined, work);

// The embedded database has one connection, so a model's query that missed its transaction would wait for ever.
Sequelize.useCLS({ run: (work) => work(), bind: (work) => work, get: currentTransaction });
