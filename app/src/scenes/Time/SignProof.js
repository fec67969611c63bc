import { useState } from 'react';
import { isSignature } from '../../../../common/signature.js';
import Banner from '../../components/Banner';
import SignaturePad from '../../components/SignaturePad';
import { openingWith } from '../../queries/proofs';
import { useUnsaved } from '../../services/unsaved';
import BigButton from '../Together/BigButton';
import BigText from '../Together/BigText';
import HandBackDialog from '../Together/HandBackDialog';
import LockedScreen from '../Together/LockedScreen';
import { useTextScale } from '../Together/textScale';
import { describePeriod } from './describeTime';
import ProofRecords from './ProofRecords';

/** What the client sees while they hold the locked device. */
const SignProof = ({ purpose: { clientName, records, proof } }) => {
  const scale = useTextScale();
  const [signature, setSignature] = useState(null);
  const [wasEmpty, setWasEmpty] = useState(false);
  const [isSigned, setIsSigned] = useState(false);
  const [isHandingBack, setIsHandingBack] = useState(false);
  const { caseId, periodFrom, periodTo } = proof;
  useUnsaved(isSigned);

  const draw = (strokes) => {
    setSignature(strokes);
    setWasEmpty(false);
  };
  const confirm = () => (isSignature(signature) ? setIsSigned(true) : setWasEmpty(true));
  const handBack = () => setIsHandingBack(true);

  return (
    <LockedScreen
      page={String(isSigned)}
      overline={[clientName, describePeriod(proof)].filter(Boolean).join(' · ')}
      title={isSigned ? 'Thank you' : 'Proof of service'}
      onStaff={handBack}
      onBack={() => setIsSigned(false)}
      notice={wasEmpty ? <Banner role="alert" message="Please sign on the pad first." style={{ marginTop: 12 }} /> : null}
      footer={
        isSigned ? (
          <>
            <BigButton kind="outlined" label="Back" onPress={() => setIsSigned(false)} />
            <BigButton grow label="Hand back" onPress={handBack} />
          </>
        ) : (
          <BigButton grow label="Confirm" onPress={confirm} />
        )
      }
    >
      {isSigned ? (
        <BigText>You have signed. Please give the device back now.</BigText>
      ) : (
        <>
          <BigText>This is the time that we spent with you or for you. If it is right, please sign below.</BigText>
          <ProofRecords records={records} totalMinutes={proof.totalMinutes} size={17} />
          <SignaturePad value={signature} onChange={draw} invalid={wasEmpty} scale={scale} />
        </>
      )}
      {isHandingBack ? (
        <HandBackDialog
          warning={isSigned ? undefined : 'The client has not confirmed a signature, so no proof is made.'}
          opening={isSigned ? openingWith({ ...proof, signature }) : { name: 'Proofs', params: { caseId, periodFrom, periodTo } }}
          onClose={() => setIsHandingBack(false)}
        />
      ) : null}
    </LockedScreen>
  );
};

export default SignProof;
