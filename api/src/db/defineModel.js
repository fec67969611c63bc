import { DataTypes } from 'sequelize';
import { sequelize } from './sequelize.js';

const columnTypes = {
  text: DataTypes.TEXT,
  date: DataTypes.DATEONLY,
  bigint: DataTypes.BIGINT,
  integer: DataTypes.INTEGER,
  boolean: DataTypes.BOOLEAN,
  uuid: DataTypes.UUID,
  uuids: DataTypes.ARRAY(DataTypes.UUID),
  json: DataTypes.JSONB,
};

const everyRecord = {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  version: { type: DataTypes.INTEGER, defaultValue: 1 },
  createdBy: DataTypes.UUID,
  createdAt: { type: DataTypes.BIGINT, defaultValue: () => Date.now() },
};

/** The model of an entity in the field table. `internalColumns` are stored with it and never leave the server. */
export const defineModel = (entity, tableName, internalColumns = {}) => {
  const stored = Object.entries(entity.fields).filter(([, field]) => !field.virtual);
  const columns = Object.fromEntries(stored.map(([key, field]) => [key, { type: columnTypes[field.column], defaultValue: field.default }]));
  return sequelize.define(entity.name, { ...columns, ...everyRecord, ...internalColumns }, { tableName, timestamps: false });
};
