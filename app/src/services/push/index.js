import { createLivePushGateway } from './livePushGateway';

export const pushGateway = createLivePushGateway();
