import Screen from '../../components/Screen';

export default { Handover: { component: () => <Screen title="Handover" />, path: 'handover' } };
