import Handover from './Handover';

export default { Handover: { component: Handover, path: 'handover' } };
