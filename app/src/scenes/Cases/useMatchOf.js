import { listAnswers } from '../../../../common/procedures.js';
import { foldedWords, matchesWords } from '../../../../common/text.js';
import { useCaseFields } from '../../queries/procedures';

/** Why a case was found, where its name does not show it. */
export const useMatchOf = (theCase, search = '') => {
  const fields = useCaseFields({ enabled: Boolean(search) });
  const elsewhere = foldedWords(search).filter((word) => !matchesWords(theCase.clientName ?? '', word));
  const match = listAnswers(fields, theCase.customFields).find(({ text }) => elsewhere.some((word) => matchesWords(text, word)));
  return match && `${match.label}: ${match.text.slice(0, 120)}`;
};
