import Screen from '../../components/Screen';

export default { Resources: { component: () => <Screen title="Resources" />, path: 'resources' } };
