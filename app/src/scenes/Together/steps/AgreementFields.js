import { useState } from 'react';
import { addDays } from '../../../../../common/dates.js';
import { isBlank } from '../../../../../common/text.js';
import { wordingOf } from '../../../../../common/together.js';
import CalendarInput from '../../../components/inputs/CalendarInput';
import { today } from '../../../utils/time';
import BigButton from '../BigButton';
import BigChoices from '../BigChoices';
import BigInput from '../BigInput';
import { useTextScale } from '../textScale';

const OTHER_DAY = 'other';

const AgreementFields = ({ agreement: { text, responsible, responsibleName, dueDate, goalId }, visit: { entry, goals }, onChange, autoFocus }) => {
  const scale = useTextScale(1.5);
  const [picksDay, setPicksDay] = useState(false);
  const [picksGoal, setPicksGoal] = useState(false);

  const people = [
    { value: 'client', label: entry.displayName ?? 'Me' },
    { value: 'staff', label: entry.workerName },
    { value: 'other', label: 'Someone else' },
  ];
  const days = [
    { value: addDays(today(), 1), label: 'Tomorrow' },
    { value: addDays(today(), 7), label: 'In a week' },
    { value: OTHER_DAY, label: 'Another day' },
  ];
  const isOtherDay = picksDay || Boolean(dueDate && !days.some(({ value }) => value === dueDate));
  const chooseDay = (day) => {
    setPicksDay(day === OTHER_DAY);
    onChange({ dueDate: day === OTHER_DAY ? null : day });
  };

  return (
    <>
      <BigInput label="What is the next step?" lines={2} autoFocus={autoFocus} value={text} onChange={(next) => onChange({ text: next })} />
      {isBlank(text) ? null : (
        <>
          <BigChoices label="Who does it?" options={people} value={responsible} onChange={(next) => onChange({ responsible: next })} />
          {responsible === 'other' ? (
            <BigInput label="Their name" autoCapitalize="words" value={responsibleName} onChange={(next) => onChange({ responsibleName: next })} />
          ) : null}
          <BigChoices label="By when?" options={days} value={isOtherDay ? OTHER_DAY : dueDate} onChange={chooseDay} />
          {isOtherDay ? (
            <CalendarInput label="The day" fontSize={19 * scale} value={dueDate} onChange={(next) => onChange({ dueDate: next })} />
          ) : null}
          {goals.length && (picksGoal || goalId) ? (
            <BigChoices
              label="Which goal is it for?"
              options={goals.map((goal) => ({ value: goal.id, label: wordingOf(goal) }))}
              value={goalId}
              onChange={(next) => onChange({ goalId: next })}
            />
          ) : null}
          {goals.length && !picksGoal && !goalId ? <BigButton kind="text" label="It is for a goal" onPress={() => setPicksGoal(true)} /> : null}
        </>
      )}
    </>
  );
};

export default AgreementFields;
