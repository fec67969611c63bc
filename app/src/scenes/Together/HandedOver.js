import { useState } from 'react';
import { signInState } from '../../services/signInState';
import SignProof from '../Time/SignProof';
import { TextScale } from './textScale';
import Visit from './Visit';

/** All that there is while the client holds the device. */
const HandedOver = () => {
  const purpose = signInState.useValue((state) => state.purpose);
  const [scale, setScale] = useState(1);
  return (
    <TextScale value={{ scale, setScale }}>{purpose.kind === 'proof' ? <SignProof purpose={purpose} /> : <Visit purpose={purpose} />}</TextScale>
  );
};

export default HandedOver;
