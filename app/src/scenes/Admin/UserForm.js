import { limits } from '../../../../common/limits.js';
import { can, mergeRights } from '../../../../common/rights.js';
import Banner from '../../components/Banner';
import Field from '../../components/forms/Field';
import FormScreen from '../../components/forms/FormScreen';
import Chips from '../../components/inputs/Chips';
import { optionsOf } from '../../components/inputs/choosing';
import Section from '../../components/Section';
import { countDrafts } from '../../queries/cases';
import { roles } from '../../queries/roles';
import { users } from '../../queries/users';
import { confirm } from '../../services/dialogs';
import { useMe } from '../../services/signInState';
import { draftsLeftBehind } from '../Cases/draftsNote';
import RightsSummary from './RightsSummary';

const confirmDeactivation = async ({ id: userId, name }) => {
  const message = `They are signed out at once. ${draftsLeftBehind(await countDrafts({ userId }))}`;
  return confirm({ title: `Deactivate ${name}?`, message, action: 'Deactivate', danger: true });
};

const patch = async (user, changes) => {
  if (changes.active === false && !(await confirmDeactivation(user))) throw new Error('Nothing was saved.');
  return users.patch(user, changes);
};

const UserForm = ({ route }) => {
  const userId = route.params?.userId;
  const me = useMe();
  const mayWrite = can(me.rights, 'admin.users', 'write');
  const allRoles = roles.useAll().data ?? [];

  const sumOf = (roleIds = []) => {
    if (!roleIds.length) return <Banner tone="grey" message="Choose a role. Without one they can sign in, but see no case." />;
    const chosen = allRoles.filter(({ id }) => roleIds.includes(id));
    return chosen.length ? (
      <Section title="What the roles add up to" children={<RightsSummary rights={mergeRights(chosen.map(({ rights }) => rights))} />} />
    ) : null;
  };

  return (
    <FormScreen title={userId ? 'Edit user' : 'New user'} records={{ ...users, patch }} id={userId} readOnly={!mayWrite}>
      {({ values }) => (
        <>
          <Field name="name" autoFocus={!userId} />
          <Field name="email" />
          {mayWrite && userId !== me.id ? (
            // In clear, since it is to be passed on, and so that no browser saves it as the administrator's own.
            <Field
              name="password"
              label={userId ? 'Reset the password to' : 'First password'}
              secureTextEntry={false}
              autoComplete="off"
              spellCheck={false}
              hint={`At least ${limits.shortestPassword} characters. Tell them in person; they must change it when they sign in.`}
            />
          ) : null}
          {userId ? <Field name="active" hint="Untick when someone leaves. They stay named as the author of what they wrote." /> : null}
          <Field name="roleIds" control={Chips} multiple options={optionsOf(allRoles)} />
          {sumOf(values.roleIds)}
        </>
      )}
    </FormScreen>
  );
};

export default UserForm;
