import { useImperativeHandle, useRef, useState } from 'react';
import { spokenResponses } from '../../../../../common/clientVoice.js';
import { readBackSections } from '../../../../../common/readBack.js';
import { isSignature } from '../../../../../common/signature.js';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SignaturePad from '../../../components/SignaturePad';
import { entryOf } from '../../../utils/visitValues';
import BigChoice from '../BigChoice';
import BigInput from '../BigInput';
import BigText from '../BigText';
import ReadBack from '../ReadBack';
import { useTextScale } from '../textScale';

const IsThisRight = ({ ref, scrollRef, visit, values, change, mayWrite, names }) => {
  const scale = useTextScale();
  const [mustSignAgain, setMustSignAgain] = useState(false);
  const sections = readBackSections(entryOf(values, visit), names, { withText: true });

  // Under a long text the question is out of sight, and Done must not skip it unseen.
  const questionTop = useRef(0);
  const [isPointedOut, setIsPointedOut] = useState(false);
  const isOpen = mayWrite('clientResponse') && !values.clientResponse;
  useImperativeHandle(ref, () => ({
    pointOutIfOpen: () => {
      if (isOpen) scrollRef.current.scrollTo({ y: questionTop.current });
      setIsPointedOut(isOpen);
      return isOpen;
    },
  }));

  // A signature belongs to the answer that it was put under.
  const respond = (clientResponse) => {
    const voidsSignature = Boolean(values.clientResponse && values.signature) && clientResponse !== values.clientResponse;
    if (voidsSignature) setMustSignAgain(true);
    change({ clientResponse, ...(voidsSignature && { signature: null }) });
  };
  const padNote = values.signature
    ? !isSignature(values.signature) && 'A dot is not a signature yet. Keep going, or clear it.'
    : mustSignAgain && 'You changed your answer. Sign again, if you like.';

  return (
    <>
      <Card style={{ gap: 12 }}>{sections.length ? <ReadBack large sections={sections} /> : <BigText>Nothing has been written yet.</BigText>}</Card>

      {mayWrite('clientResponse') ? (
        <Column onLayout={({ nativeEvent }) => (questionTop.current = nativeEvent.layout.y)}>
          {isOpen && isPointedOut ? <BigText bold role="alert" children="Pick an answer. It is fine to say no, or not to say." /> : null}
          <Column role="radiogroup" aria-label="Is this right?">
            {Object.entries(spokenResponses).map(([response, label]) => (
              <BigChoice key={response} label={label} chosen={values.clientResponse === response} onPress={() => respond(response)} />
            ))}
          </Column>
        </Column>
      ) : null}

      {mayWrite('clientComment') && (values.clientResponse || values.clientComment) ? (
        <BigInput
          label="Do you want to add something?"
          lines={2}
          value={values.clientComment}
          onChange={(clientComment) => change({ clientComment })}
        />
      ) : null}

      {mayWrite('signature') ? (
        <Column style={{ alignItems: 'center' }}>
          <SignaturePad label="Sign here, if you like" scale={scale} value={values.signature} onChange={(signature) => change({ signature })} />
          {padNote ? <BigText size={16} role="alert" children={padNote} /> : null}
        </Column>
      ) : null}
    </>
  );
};

export default IsThisRight;
