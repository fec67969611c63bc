import { confirm } from '../../services/dialogs';
import { dial, mayHavePhone } from '../../services/dialler';
import { signInState } from '../../services/signInState';
import { createState } from '../../utils/createState';

/** The call that CallDialog shows: `{ person, phone, toDial, startedAt, wasDialled }`. */
export const callState = createState(null);

// It outlasts a lock, as a long call does, but not the user's stay.
signInState.subscribe(({ user }) => user || callState.set(null));

/** Calls a contact or a client on `phone` or `secondPhone`. Without a phone, the dialog shows the restriction and the number together. */
export const startCall = async (person, key) => {
  const { name, callingRestriction } = person;
  const toDial = person[`${key}ToDial`];
  const dials = mayHavePhone();
  if (dials && callingRestriction && !(await confirm({ title: `Before you call ${name ?? ''}`, message: callingRestriction, action: 'Call' })))
    return;
  callState.set({ person, phone: person[key], toDial, startedAt: Date.now(), wasDialled: dials && (await dial(toDial)) });
};
