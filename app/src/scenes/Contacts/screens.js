import Screen from '../../components/Screen';

export default { Contacts: { component: () => <Screen title="Contacts" />, path: 'contacts' } };
