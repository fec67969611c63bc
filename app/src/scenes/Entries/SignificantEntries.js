import { useNavigation } from '@react-navigation/native';
import { searchedTexts } from '../../../../common/entrySearch.js';
import { can } from '../../../../common/rights.js';
import { shortened } from '../../../../common/text.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { entries, finalEntries } from '../../queries/entries';
import { useRights } from '../../services/signInState';
import { dateOf, formatDay } from '../../utils/time';
import { joinParts } from './describeEntry';

const PAGE_ROWS = 4;
const PREVIEW_CHARACTERS = 600;

const previewOf = (entry) => shortened(searchedTexts(entry)[0]?.text ?? '', PREVIEW_CHARACTERS);

const SignificantEntries = ({ theCase }) => {
  const navigation = useNavigation();
  const query = entries.usePages(
    { ...finalEntries, caseId: theCase.id, significant: true, enteredInError: false, limit: PAGE_ROWS },
    { enabled: can(useRights(), 'entry.significant') }
  );
  if (!query.data?.length) return null;
  return (
    <Section title="Significant entries">
      {query.data.map((entry) => (
        <Card key={entry.id} style={{ gap: 2 }} onPress={() => navigation.push('Entry', { entryId: entry.id })}>
          <Text variant="small">{joinParts(entry.occurredAt && formatDay(dateOf(entry.occurredAt)), entry.authorName)}</Text>
          <Text numberOfLines={3}>{previewOf(entry)}</Text>
          {entry.amendments.map((amendment) => (
            <Text key={amendment.id} variant="small" numberOfLines={2} children={joinParts('Amendment', previewOf(amendment))} />
          ))}
        </Card>
      ))}
      {query.hasMore ? <Button small kind="text" label="Show earlier ones" onPress={query.loadMore} /> : null}
    </Section>
  );
};

export default SignificantEntries;
