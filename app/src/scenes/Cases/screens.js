import Screen from '../../components/Screen';

export default { Cases: { component: () => <Screen title="Cases" />, path: 'cases' } };
