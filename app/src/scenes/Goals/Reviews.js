import { mdiFileDocumentEditOutline, mdiFilePdfBox, mdiShareVariantOutline } from '@mdi/js';
import { formatDate } from '../../../../common/dates.js';
import { reviewEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { cases } from '../../queries/cases';
import { reviewPdfPath, reviews } from '../../queries/reviews';
import { useAction } from '../../queries/useAction';
import { canShare, openDocument, shareDocument } from '../../services/files';
import { useRights } from '../../services/signInState';
import { dateOf } from '../../utils/time';
import { useMayChange } from './planning';

const ReviewRow = ({ review, onResume }) => {
  const path = reviewPdfPath(review.id);
  const [open, isOpening] = useAction(() => openDocument(path));
  const period = `${formatDate(review.periodFrom)} to ${formatDate(review.periodTo)}`;
  const byline = (verb, instant) => [`${verb} ${formatDate(dateOf(instant))}`, review.authorName].filter(Boolean).join(' · ');
  return (
    <Card rows>
      {review.state === 'draft' ? (
        <ListRow
          bold
          icon={mdiFileDocumentEditOutline}
          title={period}
          subtitle={byline('Started', review.createdAt)}
          right={<Tag tone="grey" label="Draft" />}
          onPress={onResume}
        />
      ) : (
        <ListRow
          bold
          icon={mdiFilePdfBox}
          title={period}
          subtitle={byline('Finished', review.finalizedAt)}
          value={isOpening ? 'Opening…' : 'Open'}
          onPress={open}
          action={
            canShare && (
              <Button
                iconOnly
                kind="text"
                icon={mdiShareVariantOutline}
                label={`Share the report for ${period}`}
                onPress={() => shareDocument(path)}
              />
            )
          }
        />
      )}
    </Card>
  );
};

const Reviews = ({ route, navigation }) => {
  const { caseId } = route.params;
  const theCase = cases.useOne(caseId).data;
  const may = useMayChange(theCase);
  const mayWrite = can(useRights(), reviewEntity, 'write') && may(reviewEntity);
  const edit = (reviewId) => navigation.navigate('ReviewEditor', { caseId, reviewId });
  const add = { label: 'New review report', onPress: () => edit() };

  return (
    <Screen title="Review reports" subtitle={theCase?.clientName} scroll={false} add={mayWrite && add}>
      <PagedList
        query={reviews.usePages({ caseId })}
        header={theCase?.nextReviewDate && <Banner tone="green" message={`Next review: ${formatDate(theCase.nextReviewDate)}`} />}
        renderRow={(review) => <ReviewRow review={review} onResume={() => edit(review.id)} />}
        empty={
          <Empty
            icon={mdiFilePdfBox}
            message="No review reports yet."
            hint="A report gathers the goals, charts and actions of a period for the help-plan review."
          >
            {mayWrite ? <Button label="Write the first one" onPress={add.onPress} /> : null}
          </Empty>
        }
      />
    </Screen>
  );
};

export default Reviews;
