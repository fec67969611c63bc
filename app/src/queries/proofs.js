import { proofEntity } from '../../../common/entities/calendar.js';
import { totalMinutesOf } from '../../../common/workingTime.js';
import { api } from '../services/api';
import { signInState } from '../services/signInState';
import { newId } from '../utils/newId';
import { lockDevice } from './deviceLock';
import { recordsAt } from './records';

export const proofs = recordsAt('/proofs', proofEntity, ['proof.changed']);

/** Locks the device on the records for the client to sign. The proof names their versions, so it holds for these and no others. */
export const handOverForSigning = ({ caseId, clientName, period, records }) =>
  lockDevice({
    kind: 'proof',
    clientName,
    records,
    proof: {
      id: newId(),
      caseId,
      ...period,
      timeRecordIds: records.map(({ id }) => id),
      timeRecordVersions: Object.fromEntries(records.map(({ id, version }) => [id, version])),
      totalMinutes: totalMinutesOf(records),
    },
  });

/** The locked device's token can store nothing, so a signed proof travels in memory with the screen that opens after the password. */
export const openingWith = (signedProof) => ({ name: 'Proof', params: { proofId: signedProof.id }, signedProof });

/** The signed proof with this id, for as long as it is not stored. */
export const useUnstoredProof = (id) => signInState.useValue(({ opening }) => (opening?.signedProof?.id === id ? opening.signedProof : undefined));

export const storeProof = async (signedProof) => {
  await proofs.written(api.post('/proofs', signedProof));
  signInState.set({ ...signInState.get(), opening: undefined });
};
