import { mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { isAnswered } from '../../../../common/clientVoice.js';
import { isWorthKeeping } from '../../../../common/entryRules.js';
import { limits } from '../../../../common/limits.js';
import { describeAgreement, namesIn, readBackSections } from '../../../../common/readBack.js';
import { isBlank } from '../../../../common/text.js';
import { wordingOf } from '../../../../common/together.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Labelled from '../../components/inputs/Labelled';
import TextInput from '../../components/inputs/TextInput';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { cases } from '../../queries/cases';
import { startVisit } from '../../queries/together';
import { useMe } from '../../services/signInState';
import { newId } from '../../utils/newId';
import ReadBack from './ReadBack';
import SavedPasswordWarning from './SavedPasswordWarning';
import ShownItems from './ShownItems';

const endsOf = ({ scaleLow, scaleHigh }) => [scaleLow && `0: ${scaleLow}`, scaleHigh && `10: ${scaleHigh}`].filter(Boolean).join(' · ');

const PreviewForm = ({ offer, caseId, draft, occurredAt }) => {
  const me = useMe();
  const theCase = cases.useOne(caseId).data;
  const [entryId] = useState(() => draft?.id ?? newId());
  const [name, setName] = useState(draft?.displayName ?? offer.displayName ?? '');
  // Only what the worker has changed, so that a goal or an agreement that arrives meanwhile gets its default.
  const [picks, setPicks] = useState({});

  const displayName = isBlank(name) ? offer.displayName : name.trim();
  const names = namesIn({ authorName: me.name }, { toClient: true });
  const sections = draft ? readBackSections(draft, names, { withText: true }) : [];
  const goals = offer.goals.map((goal) => ({ id: goal.id, label: wordingOf(goal), detail: endsOf(goal), isShown: picks[goal.id] ?? true }));
  const actions = offer.actions.map((action) => ({
    id: action.id,
    label: action.text,
    detail: describeAgreement(action, { client: displayName ?? 'The client' }),
    tag: !action.agreedTogether && 'Set by staff',
    isShown: picks[action.id] ?? action.agreedTogether,
  }));
  const pick = (id, isShown) => setPicks({ ...picks, [id]: isShown });

  const shownIds = (items) => items.filter(({ isShown }) => isShown).map(({ id }) => id);
  const choice = { entryId, displayName, goalIds: shownIds(goals), actionIds: shownIds(actions) };
  const start = () => startVisit({ choice, caseId, isNewDraft: !draft, startsEmpty: !draft || !isWorthKeeping(draft), occurredAt });

  return (
    <Screen
      closes
      overline={theCase?.clientName}
      title="Write together"
      footer={<Button grow saves icon={mdiLockOutline} label="Lock and hand over" onPress={start} />}
    >
      <Text>This is all that {displayName ?? 'the client'} will see. The rest of the app stays locked until you enter your password.</Text>
      <SavedPasswordWarning />
      {draft?.notForClient ? <Banner message="This draft is marked “not for the client's copy”, but its text will be shown." /> : null}
      {draft && isAnswered(draft) ? (
        <Banner message="The client has answered this. If anything is changed, the answer and signature no longer count and must be asked again." />
      ) : null}

      <Labelled label="Name to use">
        <TextInput label="Name to use" autoCapitalize="words" maxLength={limits.name} value={name} onChange={setName} />
      </Labelled>

      <Section title="The text so far">
        <Card>
          {sections.length ? <ReadBack sections={sections} /> : <Text color="muted">Nothing yet. You write it together in the first step.</Text>}
        </Card>
      </Section>
      <ShownItems
        title="Goals to rate"
        items={goals}
        onPick={pick}
        note="The client can see their own earlier ratings. Indicators, notes and the staff's ratings are never shown."
        none="This case has no active goals, so this step is left out."
      />
      <ShownItems title="Open agreements to tick off" items={actions} onPick={pick} none="There are no open agreements." />
    </Screen>
  );
};

export default PreviewForm;
