import Screen from '../../components/Screen';

export default { Calendar: { component: () => <Screen title="Calendar" />, path: 'calendar' } };
