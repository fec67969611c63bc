import Screen from '../../components/Screen';

export default { Time: { component: () => <Screen title="Time" />, path: 'time' } };
