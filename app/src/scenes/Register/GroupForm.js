import { useRef } from 'react';
import { can } from '../../../../common/rights.js';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import { countDrafts, useWholeRegister } from '../../queries/cases';
import { groups } from '../../queries/groups';
import { useColleagueOptions } from '../../queries/users';
import { confirm } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import DeleteRecordButton from '../Admin/DeleteRecordButton';
import { mayAdminister } from '../Cases/caseRights';
import { draftsLeftBehind } from '../Cases/draftsNote';
import { addedTo, offerAssignments } from '../Cases/offerAssignments';
import RegisterPicker from './RegisterPicker';

const confirmLeavers = async (group, memberUserIds = group.memberUserIds) => {
  const leavers = addedTo(memberUserIds, group.memberUserIds);
  if (!leavers.length) return true;
  const counts = await Promise.all(leavers.map((userId) => countDrafts({ groupId: group.id, userId })));
  const drafts = draftsLeftBehind(counts.reduce((sum, count) => sum + count));
  const message = `They lose the group's entries, files and calendar, and stay on the cases that they are assigned to. ${drafts}`;
  return confirm({ title: 'Take staff out of this group?', message, action: 'Take out', danger: true });
};

const GroupForm = ({ navigation, route }) => {
  const groupId = route.params?.groupId;
  const rights = useRights();
  const seesCases = can(rights, 'case.groupIds');
  const colleagues = useColleagueOptions(groups.useOne(groupId).data?.memberUserIds);
  const known = useWholeRegister({ groupId }, { enabled: Boolean(groupId) && seesCases }).data;
  const before = useRef();

  const patch = async (base, changes) => {
    if (!(await confirmLeavers(base, changes.memberUserIds))) throw new Error('Nothing was saved.');
    return groups.patch(base, changes);
  };
  const saved = (group) => {
    const { memberUserIds, caseIds } = before.current;
    navigation.goBack();
    if (!seesCases) return undefined;
    return offerAssignments(group, { userIds: addedTo(memberUserIds, group.memberUserIds), caseIds: addedTo(caseIds, group.caseIds) });
  };

  const fields = (form) => {
    before.current = form.initialValues;
    return (
      <>
        <Field name="name" autoFocus={!groupId} />
        <Field name="memberUserIds" options={colleagues} hint="They share the group's own entries, files and calendar." />
        {seesCases ? (
          <Field name="caseIds" control={RegisterPicker} multiple known={known} disabled={!can(rights, 'case.groupIds', 'write')} />
        ) : null}
        {groupId && mayAdminister(rights) ? (
          <DeleteRecordButton records={groups} message="Its staff stay on their cases. A group that has documentation cannot be deleted." />
        ) : null}
      </>
    );
  };

  return (
    <FormScreen
      title={groupId ? 'Edit group' : 'New group'}
      records={{ ...groups, patch }}
      id={groupId}
      readOnly={!mayAdminister(rights)}
      onSaved={saved}
    >
      {fields}
    </FormScreen>
  );
};

export default GroupForm;
