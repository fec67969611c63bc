import { mdiFilePdfBox, mdiShareVariantOutline } from '@mdi/js';
import { useState } from 'react';
import { exportParts, exportQuery } from '../../../../common/caseExport.js';
import { entryEntity } from '../../../../common/entities/entries.js';
import { periodForm } from '../../../../common/periodForm.js';
import { can } from '../../../../common/rights.js';
import { validate } from '../../../../common/validation.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/inputs/Checkbox';
import { toggled } from '../../components/inputs/choosing';
import Loaded from '../../components/Loaded';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { cases } from '../../queries/cases';
import { useClientCopy } from '../../queries/caseExport';
import { canShare, openDocument, shareDocument } from '../../services/files';
import { useRights } from '../../services/signInState';
import ExportedEntry from './ExportedEntry';
import ExportOptions from './ExportOptions';
import LeftOutList from './LeftOutList';

const NO_ENTRIES = { data: [] };

const CaseExport = ({ route }) => {
  const { caseId } = route.params;
  const { data: theCase } = cases.useOne(caseId);
  const [choice, setChoice] = useState({ audience: 'staff' });
  const [leaveOutParts, setLeaveOutParts] = useState([]);
  const [leaveOutEntryIds, setLeaveOutEntryIds] = useState([]);

  const { problems } = validate(exportQuery, choice, periodForm.fields);
  const isChecking = choice.audience === 'client' && !problems;
  const { leftOut, entries } = useClientCopy(caseId, { from: choice.from, to: choice.to }, isChecking);
  const listsEntries = can(useRights(), entryEntity) && isChecking && Boolean(leftOut.data);

  // The client's copy is made only once the worker has been shown what it leaves out.
  const isReady = !problems && (!isChecking || Boolean(leftOut.data));
  const make = (handOut) => () => handOut(`/cases/${caseId}/export`, {}, isChecking ? { ...choice, leaveOutParts, leaveOutEntryIds } : choice);

  const showChoices = (found) => (
    <>
      <LeftOutList leftOut={found} />
      <Section title="In this copy">
        <Card style={{ gap: 0, paddingVertical: 6 }}>
          {Object.entries(exportParts).map(([part, label]) => (
            <Checkbox
              key={part}
              label={label}
              value={!leaveOutParts.includes(part)}
              onChange={() => setLeaveOutParts((parts) => toggled(parts, part))}
            />
          ))}
        </Card>
      </Section>
    </>
  );

  return (
    <Screen
      title="Export"
      subtitle={theCase?.clientName}
      scroll={false}
      footer={
        <>
          {canShare ? (
            <Button grow kind="outlined" icon={mdiShareVariantOutline} label="Share" disabled={!isReady} onPress={make(shareDocument)} />
          ) : null}
          <Button grow icon={mdiFilePdfBox} label="Export PDF" disabled={!isReady} onPress={make(openDocument)} />
        </>
      }
    >
      <PagedList
        query={listsEntries ? entries : NO_ENTRIES}
        extraData={leaveOutEntryIds}
        header={
          <>
            <ExportOptions choice={choice} problems={problems} onChange={(changes) => setChoice({ ...choice, ...changes })} />
            {isChecking ? <Loaded query={leftOut}>{showChoices}</Loaded> : null}
          </>
        }
        empty={listsEntries ? <Text color="muted">There are no entries for this copy.</Text> : null}
        renderRow={(entry) => (
          <ExportedEntry
            entry={entry}
            isIncluded={!leaveOutEntryIds.includes(entry.id)}
            onChange={() => setLeaveOutEntryIds((ids) => toggled(ids, entry.id))}
          />
        )}
      />
    </Screen>
  );
};

export default CaseExport;
