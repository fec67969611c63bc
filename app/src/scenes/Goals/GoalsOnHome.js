import { mdiClipboardTextClockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import { useMyDueActions } from '../../queries/goals';
import { useDueReviews } from '../../queries/reviews';
import { formatDayHeading, today } from '../../utils/time';
import ActionRow from './ActionRow';

const GoalsOnHome = () => {
  const navigation = useNavigation();
  const due = useMyDueActions().data ?? [];
  const toReview = useDueReviews().data ?? [];
  return (
    <>
      {due.length ? (
        <Section title="My actions due">
          <Card rows style={{ paddingVertical: 4 }}>
            {due.map((action) => (
              <ActionRow key={action.id} action={action} />
            ))}
          </Card>
        </Section>
      ) : null}
      {toReview.length ? (
        <Section title="Reviews coming up">
          <Card rows>
            {toReview.map(({ id, clientName = 'A case', nextReviewDate }) => (
              <ListRow
                key={id}
                role="link"
                icon={mdiClipboardTextClockOutline}
                title={`Review for ${clientName}`}
                subtitle={formatDayHeading(nextReviewDate)}
                right={nextReviewDate < today() ? <Tag tone="red" label="Overdue" /> : null}
                onPress={() => navigation.navigate('Reviews', { caseId: id })}
              />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
};

export default GoalsOnHome;
