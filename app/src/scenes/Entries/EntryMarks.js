import { useState } from 'react';
import { entryEntity } from '../../../../common/entities/entries.js';
import { can, canRead } from '../../../../common/rights.js';
import Card from '../../components/Card';
import History from '../../components/History';
import Section from '../../components/Section';
import { entries } from '../../queries/entries';
import { useIsOffline } from '../../services/connection';
import { toast } from '../../services/dialogs';
import { useRights } from '../../services/signInState';
import { oneAtATime } from '../../utils/oneAtATime';
import EntryGoals from '../Goals/EntryGoals';
import SwitchRow from './SwitchRow';

/** The marks of a final entry, which the team can change, and who changed them. */
const EntryMarks = ({ entry, readOnly }) => {
  const rights = useRights();
  const isOffline = useIsOffline();
  const history = entries.useHistory(entry.id);
  // A change shows at once. Quick ones go out in turn, each from the answer to the one before.
  const [pending, setPending] = useState({});
  const [saver] = useState(() => ({ inTurn: oneAtATime(), latest: entry }));
  const shown = { ...entry, ...pending };

  const mark = (changes) => {
    setPending((earlier) => ({ ...earlier, ...changes }));
    saver
      .inTurn(async () => (saver.latest = await entries.patch(saver.latest.version > entry.version ? saver.latest : entry, changes)))
      .catch((error) => toast(error.message, { error: true }))
      .finally(() => setPending((earlier) => Object.fromEntries(Object.entries(earlier).filter(([key, value]) => value !== changes[key]))));
  };

  if (!can(rights, ['entry.significant', 'entry.notForClient', 'entry.goalIds'])) return null;
  const row = { values: shown, onChange: mark, disabled: readOnly || isOffline };
  return (
    <>
      <Section title="Marks">
        <Card rows>
          <SwitchRow name="significant" {...row} />
          {entry.caseId ? <SwitchRow name="notForClient" {...row} /> : null}
          {entry.caseId && !readOnly && canRead(rights, entryEntity, 'goalIds') ? (
            <EntryGoals
              caseId={entry.caseId}
              goalIds={shown.goalIds}
              goalRatings={[]}
              canRate={false}
              onChange={({ goalIds }) => mark({ goalIds })}
            />
          ) : null}
        </Card>
      </Section>
      {history.data?.length ? (
        <Section title="Changes to the marks">
          <History query={history} entity={entryEntity} />
        </Section>
      ) : null}
    </>
  );
};

export default EntryMarks;
