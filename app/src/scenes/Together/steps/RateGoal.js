import { mdiChartLineVariant, mdiEmoticonHappyOutline, mdiEmoticonSadOutline } from '@mdi/js';
import { useState } from 'react';
import { wordingOf } from '../../../../../common/together.js';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ScalePicker from '../../../components/inputs/ScalePicker';
import Row from '../../../components/Row';
import BigButton from '../BigButton';
import BigInput from '../BigInput';
import BigText from '../BigText';
import { useTextScale } from '../textScale';
import ClientCard from './ClientCard';
import OwnLine from './OwnLine';

const RateGoal = ({ goal, part, values: { clientRatings }, change, onNext }) => {
  const scale = useTextScale();
  const [showsLine, setShowsLine] = useState(false);
  const rating = clientRatings.find(({ goalId }) => goalId === goal.id);

  const rate = (changes) => {
    const next = { goalId: goal.id, ...rating, ...changes };
    change({ clientRatings: rating ? clientRatings.map((other) => (other === rating ? next : other)) : [...clientRatings, next] });
  };
  const skip = () => {
    change({ clientRatings: clientRatings.filter((other) => other !== rating) });
    onNext();
  };
  const ends = [
    [0, mdiEmoticonSadOutline, goal.scaleLow ?? 'Not going well at all'],
    [10, mdiEmoticonHappyOutline, goal.scaleHigh ?? 'Going really well'],
  ];

  return (
    <>
      <ClientCard>
        {part ? <BigText size={15} bold color="clientDark" style={{ marginBottom: -10 }} children={part} /> : null}
        <BigText variant="heading" size={20} role="heading" aria-level={2}>
          {wordingOf(goal)}
        </BigText>
        <ScalePicker tone="client" label={wordingOf(goal)} scale={scale} value={rating?.value} onChange={(value) => rate({ value })} />
        <Column gap={4}>
          {ends.map(([value, icon, meaning]) => (
            <Row key={value} top gap={6}>
              <Icon path={icon} size={23 * scale} />
              <BigText size={17}>
                <BigText size={17} bold children={value} /> {meaning}
              </BigText>
            </Row>
          ))}
        </Column>
      </ClientCard>

      {rating ? <BigInput label="Do you want to say why?" lines={2} value={rating.note} onChange={(note) => rate({ note })} /> : null}

      {/* Only afterwards, so that earlier numbers do not steer today's. */}
      {rating && showsLine ? <OwnLine earlier={goal.ratings} value={rating.value} /> : null}
      {rating && !showsLine ? (
        <BigButton kind="text" icon={mdiChartLineVariant} label="See my line so far" onPress={() => setShowsLine(true)} />
      ) : null}

      <BigButton kind="text" label={rating ? 'Take my number back and skip' : 'Skip this goal'} onPress={skip} />
    </>
  );
};

export default RateGoal;
