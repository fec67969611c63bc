import { mdiLockOutline } from '@mdi/js';
import { useContext } from 'react';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { ScreensContext } from '../../navigation/ScreensContext';
import { useMe } from '../../services/signInState';

const Admin = ({ navigation }) => {
  const { rights, organisation } = useMe();
  const parts = Object.entries(useContext(ScreensContext))
    .filter(([, { admin }]) => admin && can(rights, admin.right))
    .map(([name, { admin }]) => ({ name, ...admin }))
    .sort((a, b) => a.order - b.order);

  return (
    <Screen title="Admin" subtitle={organisation.name}>
      {parts.length ? (
        <Card rows>
          {parts.map(({ name, label, hint, icon, Badge }) => (
            <ListRow
              key={name}
              bold
              role="link"
              icon={icon}
              title={label}
              subtitle={hint}
              right={Badge && <Badge />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Card>
      ) : (
        <Empty icon={mdiLockOutline} message="Your role has no administration rights." />
      )}
    </Screen>
  );
};

export default Admin;
