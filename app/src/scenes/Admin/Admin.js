import { mdiLockOutline } from '@mdi/js';
import { useContext } from 'react';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { ScreensContext } from '../../navigation/ScreensContext';
import { useMe } from '../../services/signInState';

// A part stands under the heading whose range holds its `order`.
const headings = [
  { title: 'Cases', from: 0, to: 29 },
  { title: 'Staff', from: 30, to: 37 },
  { title: 'Settings', from: 38, to: 69 },
  { title: 'Oversight', from: 70, to: Infinity },
];

const Admin = ({ navigation }) => {
  const { rights, organisation } = useMe();
  const parts = Object.entries(useContext(ScreensContext))
    .filter(([, { admin }]) => admin && can(rights, admin.right))
    .map(([name, { admin }]) => ({ name, ...admin }))
    .sort((a, b) => a.order - b.order);

  const renderPart = ({ name, label, hint, icon, Badge }) => (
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
  );

  return (
    <Screen title="Admin" subtitle={organisation.name}>
      {headings.map(({ title, from, to }) => {
        const own = parts.filter(({ order }) => order >= from && order <= to);
        return own.length ? <Section key={title} title={title} children={<Card rows>{own.map(renderPart)}</Card>} /> : null;
      })}
      {parts.length ? null : <Empty icon={mdiLockOutline} message="Your role has no administration rights." />}
    </Screen>
  );
};

export default Admin;
