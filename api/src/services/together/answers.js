import { answerKeys, changesReadBack, isAnswered, readBackKeys } from '../../../../common/clientVoice.js';
import { pick } from '../../../../common/pick.js';
import { same } from '../../../../common/same.js';

const noAnswer = { clientResponse: null, clientComment: null, signature: null, signaturePath: null, answeredAt: null };

const continues = (before, after) => !before || before.every((stroke, index) => same(stroke, after?.[index]));

// Autosave sends a comment and a signature while they are being written. Going on with them erases nothing.
const erasesAnswer = (draft, next, visitStartedAt) => {
  const isRewording = next.clientComment && draft.answeredAt >= visitStartedAt;
  const keepsComment = !draft.clientComment || next.clientComment?.startsWith(draft.clientComment) || isRewording;
  return !keepsComment || !continues(draft.signature, next.signature);
};

/**
 * What must be stored along with a change to a draft, so that an answer never outlives what it answered and is never erased.
 * `visitStartedAt` is when the device was handed over, if the change comes from the client.
 */
export const answerUpkeep = (draft, values, visitStartedAt) => {
  const sent = pick(values, [...answerKeys, 'signaturePath']);
  const changesResponse = Boolean(draft.clientResponse) && 'clientResponse' in sent && sent.clientResponse !== draft.clientResponse;
  const lapses = changesReadBack(draft, values) || changesResponse;
  const next = { ...(lapses ? noAnswer : pick(draft, Object.keys(noAnswer))), ...sent };
  if (!lapses && answerKeys.every((key) => same(draft[key], next[key]))) return {};

  const upkeep = { ...next, answeredAt: isAnswered(next) ? Date.now() : null };
  if (!isAnswered(draft) || !(lapses || erasesAnswer(draft, next, visitStartedAt))) return upkeep;
  return { ...upkeep, earlierAnswers: [...(draft.earlierAnswers ?? []), pick(draft, [...answerKeys, 'answeredAt', ...readBackKeys])] };
};
