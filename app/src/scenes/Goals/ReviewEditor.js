import { useState } from 'react';
import { addDays } from '../../../../common/dates.js';
import { reviewEntity } from '../../../../common/entities/goals.js';
import { REVIEW_NOTICE_DAYS } from '../../../../common/goalProgress.js';
import Empty from '../../components/Empty';
import Form from '../../components/forms/Form';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { cases } from '../../queries/cases';
import { reviews, useDefaultPeriod } from '../../queries/reviews';
import { today } from '../../utils/time';
import { halfAYearFromNow } from './planning';
import ReviewForm from './ReviewForm';

// A review that is due is the one being written up, so the next comes after it.
const nextReviewOf = ({ nextReviewDate }) => (nextReviewDate > addDays(today(), REVIEW_NOTICE_DAYS) ? nextReviewDate : halfAYearFromNow());

const ReviewEditor = ({ route }) => {
  const { caseId, reviewId } = route.params;
  const caseQuery = cases.useOne(caseId);
  const draftQuery = reviews.useOne(reviewId, { gcTime: 0 });
  const periodQuery = useDefaultPeriod(caseId, { enabled: !reviewId });
  const query = reviewId ? draftQuery : periodQuery;
  // Once open, the form stays open: losing access must not take typed text off the screen.
  const [start, setStart] = useState(null);
  if (!start && query.data && caseQuery.data) {
    setStart(
      reviewId ? query.data : { caseId, ...query.data, entryIds: [], assessment: '', clientView: '', nextReviewDate: nextReviewOf(caseQuery.data) }
    );
  }

  if (!start || start.state === 'final') {
    return (
      <Screen closes title="Review report">
        <Loaded query={caseQuery.data ? query : caseQuery}>{() => <Empty message="This report is finished and cannot be changed." />}</Loaded>
      </Screen>
    );
  }
  return (
    <Form entity={reviewEntity} fields={reviewEntity.fields} schema={reviewEntity.createSchema} initialValues={start}>
      <ReviewForm start={start} clientName={caseQuery.data?.clientName} />
    </Form>
  );
};

export default ReviewEditor;
