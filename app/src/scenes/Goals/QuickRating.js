import { useFormikContext } from 'formik';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormProblem from '../../components/forms/FormProblem';
import SubmitButton from '../../components/forms/SubmitButton';
import { confirmDiscard, useLeaveGuard } from '../../components/forms/useLeaveGuard';
import Row from '../../components/Row';
import RatingFields from './RatingFields';
import RatingForm from './RatingForm';

const Body = (props) => {
  const { dirty, values, resetForm } = useFormikContext();
  useLeaveGuard(dirty);
  const cancel = async () => (!values.note || (await confirmDiscard())) && resetForm();
  const buttons = (
    <Row>
      <Button kind="outlined" label="Cancel" onPress={cancel} />
      <SubmitButton grow label="Save rating" />
    </Row>
  );
  return (
    <Card style={{ gap: 12 }}>
      <RatingFields unfolds afterScale={buttons} {...props} />
      <FormProblem />
    </Card>
  );
};

/** Two taps: a number, then Save. */
const QuickRating = ({ goal, theCase }) => {
  const [savedCount, setSavedCount] = useState(0);
  return (
    <RatingForm key={savedCount} goal={goal} onSaved={() => setSavedCount(savedCount + 1)}>
      <Body goal={goal} theCase={theCase} />
    </RatingForm>
  );
};

export default QuickRating;
