import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { substitutionForm } from '../../../../common/caseForms.js';
import { can } from '../../../../common/rights.js';
import { countOf } from '../../../../common/text.js';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Field from '../../components/forms/Field';
import Form from '../../components/forms/Form';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { handCasesOver, nameOfCase, useStatusFilter, useWholeRegister } from '../../queries/cases';
import { useColleagueOptions, users } from '../../queries/users';
import { toast } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import { mayAssign } from '../Cases/caseRights';

const CasesOf = ({ userId }) => (
  <Loaded query={useWholeRegister({ userId, ...useStatusFilter('open') })}>
    {(cases) => (
      <Card style={{ gap: 2 }}>
        <Text bold>{countOf(cases.length, 'open case')}</Text>
        {cases.length ? <Text variant="small">{cases.map(nameOfCase).join(', ')}</Text> : null}
      </Card>
    )}
  </Loaded>
);

const SubstituteFields = ({ isSaved }) => {
  const rights = useRights();
  const { values, dirty } = useFormikContext();
  useLeaveGuard(dirty, isSaved);
  // Someone who has left can still have cases to hand over.
  const everyone = (users.useAll().data ?? []).map(({ id, name, active }) => ({ value: id, label: name, detail: active ? null : 'Deactivated' }));
  const substitutes = useColleagueOptions().filter(({ value }) => value !== values.fromUserId);
  const footer = (
    <Column grow>
      <FormProblem />
      <SubmitButton label="Hand over the cases" />
    </Column>
  );

  return (
    <Screen closes title="Substitute" maxWidth={640} footer={mayAssign(rights) ? footer : null}>
      <Field name="fromUserId" options={everyone} hint="They stay on their cases." />
      {values.fromUserId ? <CasesOf userId={values.fromUserId} /> : null}
      <Field name="toUserId" options={substitutes} hint="They see each whole file at once." />
      <Field name="until" hint="Access ends by itself after this day. Leave it empty for no end." />
      <Column gap={0}>
        <Field name="actions" />
        <Field name="appointments" />
        {can(rights, 'admin.approvals', 'write') ? <Field name="approveContactEditing" /> : null}
      </Column>
    </Screen>
  );
};

const Substitute = ({ navigation }) => {
  const isSaved = useRef(false);
  const mayWrite = mayAssign(useRights());
  const save = async (substitution) => {
    const { caseIds } = await handCasesOver(substitution);
    isSaved.current = true;
    toast(`${countOf(caseIds.length, 'case')} handed over.`);
    navigation.goBack();
  };

  return (
    <Form {...substitutionForm} readOnly={!mayWrite} initialValues={{ actions: true, appointments: true }} onSubmit={save}>
      <SubstituteFields isSaved={isSaved} />
    </Form>
  );
};

export default Substitute;
