import { mdiChevronDown, mdiChevronUp, mdiPrinterOutline, mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import { namesIn, readBackSections } from '../../../../common/readBack.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { clientCopyPath } from '../../queries/together';
import { canShare, openDocument, shareDocument } from '../../services/files';
import Answer from './Answer';
import ReadBack from './ReadBack';

/** All that an entry has from writing together, besides the shared text. */
const ClientVoice = ({ entry }) => {
  const [showsEarlier, setShowsEarlier] = useState(false);
  const names = namesIn(entry);
  const sections = readBackSections(entry, names);
  const earlierAnswers = entry.earlierAnswers ?? [];
  if (!entry.writtenTogether && !sections.length && !entry.clientResponse) return null;
  const hasCopy = entry.writtenTogether && entry.state === 'final' && !entry.notForClient && !entry.enteredInError;

  return (
    <Column>
      <ReadBack sections={sections} />
      <Answer answer={entry} title={`${names.client} answered`} />

      {earlierAnswers.map((earlier, index) => (
        <Card key={index} outlined>
          <Answer answer={earlier} title="Earlier answer, no longer counts" />
          {showsEarlier ? (
            <>
              <Text variant="small" bold children="It was given to this:" />
              <ReadBack sections={readBackSections(earlier, names, { withText: true })} />
            </>
          ) : null}
        </Card>
      ))}

      <Row wrap gap={0} style={{ marginHorizontal: -8 }}>
        {earlierAnswers.length ? (
          <Button
            small
            kind="text"
            icon={showsEarlier ? mdiChevronUp : mdiChevronDown}
            label={`What the earlier ${earlierAnswers.length > 1 ? 'answers were' : 'answer was'} given to`}
            aria-expanded={showsEarlier}
            onPress={() => setShowsEarlier(!showsEarlier)}
          />
        ) : null}
        {hasCopy ? (
          <Button
            small
            kind="text"
            icon={mdiPrinterOutline}
            label={`Copy for ${entry.displayName ?? 'the client'}`}
            onPress={() => openDocument(clientCopyPath(entry.id))}
          />
        ) : null}
        {hasCopy && canShare ? (
          <Button small kind="text" icon={mdiShareVariantOutline} label="Share the copy" onPress={() => shareDocument(clientCopyPath(entry.id))} />
        ) : null}
      </Row>
    </Column>
  );
};

export default ClientVoice;
