import { mdiDrawPen, mdiHandHeartOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { isAnswered, isFilled } from '../../../../common/clientVoice.js';
import { namesIn } from '../../../../common/readBack.js';
import { dropEmptyDraft } from '../../queries/together';
import { useAutosave } from '../../queries/useAutosave';
import { createVisitDraft } from '../../queries/visitDraft';
import { inputOf, isEmptyVisit } from '../../utils/visitValues';
import BigButton from './BigButton';
import HandBackDialog from './HandBackDialog';
import LockedScreen from './LockedScreen';
import SaveNotice from './SaveNotice';
import OneMessage from './steps/OneMessage';
import { pagesOf } from './steps/pagesOf';

const footerButton = (label, onPress, kind) => <BigButton mostScale={1.3} grow={!kind} kind={kind} label={label} onPress={onPress} />;

/** Leads through the pages of a visit, and saves as it goes. */
const VisitSteps = ({ opened, purpose }) => {
  const [draft] = useState(() => createVisitDraft(opened));
  const { visit, values, failure, isUnread, isOvertaken } = draft.state.useValue();
  useAutosave(draft);

  const pages = pagesOf(opened);
  const answerAt = pages.length - 1;
  const [reached, setReached] = useState(0);
  // Words from another device void the answer, so the client is asked again.
  const at = isUnread ? Math.min(reached, answerAt) : reached;
  const [acceptsLapse, setAcceptsLapse] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const scrollRef = useRef(null);
  const question = useRef(null);

  const save = () => draft.save().catch(() => {});
  const goTo = (page) => {
    if (page >= answerAt) setAcceptsLapse(false);
    if (page > answerAt) draft.finish();
    setReached(page);
    save();
  };
  const goBack = () => at > 0 && goTo(at - 1);
  const goOn = () => goTo(at + 1);
  const askForStaff = () => {
    save();
    setIsLeaving(true);
  };

  const input = inputOf(values);
  const names = namesIn(visit.entry, { toClient: true });
  const backButton = at > 0 && footerButton('Back', goBack, 'outlined');

  const lastPage = () => ({
    page: 'end',
    title: visit.entry.displayName ? `Thank you, ${visit.entry.displayName}` : 'Thank you',
    body: (
      <OneMessage
        icon={mdiHandHeartOutline}
        message="Please hand the device back."
        detail={draft.isUnsaved() ? 'What you wrote stays here until it is saved.' : 'Everything is saved.'}
      />
    ),
    buttons: [backButton, footerButton(`For ${names.worker}: unlock`, askForStaff)],
  });

  const lapseWarning = () => ({
    page: 'warning',
    title: 'You have already answered',
    body: (
      <OneMessage
        icon={mdiDrawPen}
        message="If anything is changed, we ask you again."
        detail="Your answer and signature then no longer count. They are kept, with the words that you answered."
      />
    ),
    buttons: [footerButton('Change', () => setAcceptsLapse(true), 'outlined'), footerButton('Keep it', () => goTo(answerAt))],
  });

  const overtakenWarning = () => {
    const choose = (resolve) => () => {
      resolve();
      goTo(answerAt);
    };
    return {
      page: 'overtaken',
      title: 'Answered on another device',
      body: (
        <OneMessage
          icon={mdiDrawPen}
          message="Keep that answer, or go on with what is here?"
          detail="If you keep it, the latest changes here are dropped. If you go on, that answer no longer counts and we ask you again."
        />
      ),
      buttons: [footerButton('Go on', choose(draft.overrule), 'outlined'), footerButton('Keep it', choose(draft.giveWay))],
    };
  };

  const stepPage = ({ Page, title, progress, keys, isAnswer, ...props }) => ({
    page: at,
    title,
    progress,
    body: (
      <>
        <Page
          {...props}
          {...(isAnswer && { ref: question, scrollRef })}
          visit={visit}
          values={values}
          names={names}
          change={draft.change}
          mayWrite={(key) => visit.writable.includes(key)}
          onNext={goOn}
        />
        {keys && !keys.some((key) => isFilled(input[key])) ? <BigButton kind="text" label="Skip this step" onPress={goOn} /> : null}
      </>
    ),
    buttons: [backButton, isAnswer ? footerButton('Done', () => question.current.pointOutIfOpen() || goOn()) : footerButton('Next', goOn)],
  });

  const isWarning = at < answerAt && isAnswered(input) && !acceptsLapse;
  const currentPage = () => {
    if (isOvertaken) return overtakenWarning();
    if (at > answerAt) return lastPage();
    return isWarning ? lapseWarning() : stepPage(pages[at]);
  };
  const { body, buttons, ...frame } = currentPage();
  const isThrownAway = purpose.startsEmpty && isEmptyVisit(values) && !visit.entry.hasEarlierAnswers;
  const isLost = failure && !['offline', 'token_expired'].includes(failure.code);

  return (
    <>
      <LockedScreen
        {...frame}
        scrollRef={scrollRef}
        overline={frame.progress ? `Writing together · step\u00a0${frame.progress.step}\u00a0of\u00a0${frame.progress.of}` : 'Writing together'}
        onStaff={askForStaff}
        onBack={isLeaving ? () => setIsLeaving(false) : isWarning ? () => goTo(answerAt) : goBack}
        notice={!isOvertaken && <SaveNotice failure={failure} isUnread={isUnread} worker={names.worker} />}
        footer={
          <>
            {buttons[0]}
            {buttons[1]}
          </>
        }
      >
        {body}
      </LockedScreen>
      {isLeaving ? (
        <HandBackDialog
          warning={isLost && `The latest changes are not saved, and unlocking discards them. ${failure.message}`}
          opening={
            isThrownAway ? { name: 'Case', params: { caseId: purpose.caseId } } : { name: 'TogetherReview', params: { entryId: visit.entry.id } }
          }
          mayDiscard={isLost}
          save={draft.save}
          tidy={isThrownAway ? (token) => dropEmptyDraft(visit.entry.id, token) : undefined}
          onClose={() => setIsLeaving(false)}
        />
      ) : null}
    </>
  );
};

export default VisitSteps;
