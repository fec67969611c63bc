import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shortened } from '../../../../../common/text.js';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { entries } from '../../../queries/entries';
import { READABLE_WIDTH, useIsWide } from '../../../utils/theme';
import ClientVoice from '../../Together/ClientVoice';
import EntryCard from '../EntryCard';
import CaseNotes from './CaseNotes';
import DraftDetails from './DraftDetails';
import DraftForm from './DraftForm';
import DraftNotices from './DraftNotices';
import DraftText from './DraftText';
import EditorActions from './EditorActions';
import SaveStatus from './SaveStatus';
import TypeTabs from './TypeTabs';

const TWO_COLUMNS_FROM = 1100;
const SIDE_WIDTH = 370;
const COLUMN_GAP = 32;
const NAME_BESIDE_STATUS = 24;

const wordingOf = ({ id, amendsId, followsId, groupId }) => {
  if (amendsId) return { title: 'Amendment', placeholder: 'What should be corrected or added?' };
  if (followsId) return { title: 'My own view', placeholder: 'How do you see it?' };
  return { title: id ? 'Draft' : 'New entry', placeholder: groupId ? 'What happened in the group?' : 'What happened?' };
};

const EditorScreen = ({ start, fileName, draft, isDone, isAsking, onFinalise }) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  const voice = draft.state.useValue(({ stored }) => (stored?.writtenTogether ? stored : null));
  const { amendsId, followsId } = draft.place;
  const linked = entries.useOne(amendsId ?? followsId).data;
  const { title, placeholder } = wordingOf(start);

  // A failure shows in the editor, beside the text that it kept.
  const saveAndClose = () =>
    draft.save().then(
      () => navigation.goBack(),
      () => {}
    );

  const quote = linked ? (
    <Section title={amendsId ? 'The original' : 'Written together'} children={<EntryCard entry={linked} inFile quoted />} />
  ) : null;
  const footer = (
    <Column grow>
      <DraftNotices draft={draft} />
      <View style={{ flexDirection: 'row', gap: 10 }}>
        <Button saves grow={!isWide} kind="outlined" label="Save draft" onPress={saveAndClose} />
        <Button saves grow={!isWide} label="Save as final" onPress={onFinalise} />
      </View>
    </Column>
  );

  return (
    <Screen
      closes
      title={title}
      subtitle={
        <>
          {isWide ? fileName : shortened(fileName, NAME_BESIDE_STATUS)} · <SaveStatus draft={draft} />
        </>
      }
      actions={<EditorActions draft={draft} isDone={isDone} />}
      header={amendsId ? null : <TypeTabs draft={draft} />}
      footer={footer}
      maxWidth={READABLE_WIDTH + (hasTwoColumns ? COLUMN_GAP + SIDE_WIDTH : 0)}
    >
      <View style={{ flexGrow: 1, flexDirection: hasTwoColumns ? 'row' : 'column', rowGap: 14, columnGap: COLUMN_GAP }}>
        <Column gap={14} style={hasTwoColumns ? { flex: 1 } : { flexGrow: 1 }}>
          {hasTwoColumns ? null : quote}
          {amendsId ? null : <DraftForm draft={draft} />}
          <DraftText draft={draft} placeholder={placeholder} disabled={isAsking} style={{ flexGrow: 1 }} />
          {voice ? <ClientVoice entry={voice} /> : null}
          <CaseNotes draft={draft} />
        </Column>
        <Column gap={14} style={hasTwoColumns && { width: SIDE_WIDTH }}>
          {hasTwoColumns ? quote : null}
          <DraftDetails draft={draft} />
        </Column>
      </View>
    </Screen>
  );
};

export default memo(EditorScreen);
