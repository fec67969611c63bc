import { OperatorError } from '../../errors.js';
import { spareBytes } from '../../utils/diskSpace.js';

export const requireRoom = async (folder, bytes) => {
  if ((await spareBytes(folder)) < bytes) throw new OperatorError(`There is not enough free space in ${folder}.`);
};
