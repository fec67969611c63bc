import { mdiCheckCircleOutline, mdiCircleHalfFull, mdiCloseCircleOutline, mdiMinusCircleOutline } from '@mdi/js';
import { describeAnswer } from '../../../../common/clientVoice.js';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Signature from '../../components/Signature';
import Text from '../../components/Text';
import { formatInstant } from '../../utils/time';
import VoiceBox from './VoiceBox';

// All in one colour and weight: disagreement is as visible as agreement.
const symbols = { agreed: mdiCheckCircleOutline, partly: mdiCircleHalfFull, disagreed: mdiCloseCircleOutline };

/** The client's answer, with their comment and signature. `answer` is an entry or one of its earlier answers. */
const Answer = ({ answer, title }) => {
  const { clientResponse, clientComment, signature, answeredAt } = answer;
  const words = describeAnswer(answer);
  if (!words && !clientComment && !signature) return null;
  if (!clientResponse && !clientComment && !signature) return <Text variant="small">{words}</Text>;
  return (
    <VoiceBox>
      <Row wrap spread>
        <Column gap={4} style={{ flexShrink: 1 }}>
          <Text variant="small" bold color="clientDark">
            {answeredAt ? `${title} · ${formatInstant(answeredAt)}` : title}
          </Text>
          {clientResponse ? (
            <Row gap={6}>
              <Icon path={symbols[clientResponse] ?? mdiMinusCircleOutline} color="clientDark" />
              <Text bold>{words}</Text>
            </Row>
          ) : null}
        </Column>
        {signature ? <Signature strokes={signature} label="Signature" lineWidth={6} style={{ width: 120 }} /> : null}
      </Row>
      {clientComment ? <Text>{clientComment}</Text> : null}
    </VoiceBox>
  );
};

export default Answer;
