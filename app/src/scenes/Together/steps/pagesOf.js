import IsThisRight from './IsThisRight';
import RateGoal from './RateGoal';
import WhatHappened from './WhatHappened';
import WhatWeAgree from './WhatWeAgree';

/** The pages of a visit, each with its step. Every goal has a page, and a step with nothing to offer is left out. */
export const pagesOf = ({ entry: { displayName }, goals, actions, writable }) => {
  const byName = displayName ? `, ${displayName}` : '';
  const canAgree = writable.includes('agreements') || (actions.length > 0 && writable.includes('doneActionIds'));
  const steps = [
    [{ title: 'What happened?', Page: WhatHappened, keys: ['clientWords', 'statements'] }],
    (writable.includes('clientRatings') ? goals : []).map((goal, index) => ({
      title: `How is it going${byName}?`,
      part: goals.length > 1 && `Goal ${index + 1} of ${goals.length}`,
      Page: RateGoal,
      goal,
    })),
    canAgree ? [{ title: 'What we agree', Page: WhatWeAgree, keys: ['agreements', 'doneActionIds'] }] : [],
    [{ title: 'Is this right?', Page: IsThisRight, keys: ['clientResponse'], isAnswer: true }],
  ].filter((pages) => pages.length);
  return steps.flatMap((pages, index) => pages.map((page) => ({ ...page, progress: { step: index + 1, of: steps.length } })));
};
