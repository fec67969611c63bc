import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import Section from '../../components/Section';
import { cases } from '../../queries/cases';
import { goals } from '../../queries/goals';
import { halfAYearFromNow } from './planning';

const GoalForm = ({ route }) => {
  const { caseId, goalId } = route.params;
  const defaults = { caseId, targetDate: halfAYearFromNow() };
  return (
    <FormScreen
      title={goalId ? 'Edit goal' : 'New goal'}
      subtitle={cases.useOne(caseId).data?.clientName}
      records={goals}
      id={goalId}
      defaults={defaults}
    >
      <Field name="title" autoFocus={!goalId} hint="One thing that will be different, said positively: “Go to school every day”." />
      <Field name="indicator" hint="How will anyone see that it is reached? Name something to count or observe: “At most one missed day a month”." />
      <Field name="targetDate" hint="By when is that realistic?" />
      <Section title="For writing together (optional)" style={{ gap: 16 }}>
        <Field name="clientWording" hint="The client sees this in place of the title." style={{ minHeight: 70 }} />
        <Field name="scaleLow" hint="The worst it could be: “I stay in bed”." />
        <Field name="scaleHigh" hint="When the goal is reached: “I go every day, on time”." />
      </Section>
    </FormScreen>
  );
};

export default GoalForm;
