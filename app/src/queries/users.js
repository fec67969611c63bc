import { userEntity } from '../../../common/entities/organisation.js';
import { recordsAt } from './records';

export const users = recordsAt('/users', userEntity, ['user.changed']);

/** Colleagues as a picker's options. Someone deactivated is offered only if among the `chosen` ids. */
export const useColleagueOptions = (chosen = []) =>
  (users.useAll().data ?? []).filter(({ id, active }) => active || chosen.includes(id)).map(({ id, name }) => ({ value: id, label: name }));
