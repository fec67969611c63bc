import { mdiCheckDecagramOutline } from '@mdi/js';
import { useState } from 'react';
import { limits } from '../../../../common/limits.js';
import Button from '../../components/Button';
import Empty from '../../components/Empty';
import Checkbox from '../../components/inputs/Checkbox';
import { toggled } from '../../components/inputs/choosing';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Screen from '../../components/Screen';
import { contactGrants, decideOn, useIsApprover, useRequestCount } from '../../queries/contactGrants';
import EndGrantsDialog from './EndGrantsDialog';
import GrantDialog from './GrantDialog';
import GrantRow from './GrantRow';

const nothingHere = {
  requested: { message: 'No requests are waiting.', hint: 'You get a push when a worker asks to edit contacts.' },
  approved: { message: 'Nobody is approved yet.', hint: 'Approve a request, or approve a worker without being asked.' },
  revoked: { message: 'No approval has ended.' },
};

const Approvals = () => {
  const [state, setState] = useState('requested');
  const [ticked, setTicked] = useState([]);
  const [ending, setEnding] = useState();
  const [isGranting, setIsGranting] = useState(false);
  const isApprover = useIsApprover();
  const waiting = useRequestCount();
  // An approver's own grants, recorded with each edit, would bury the workers'.
  const query = contactGrants.usePages({ state, staff: state === 'approved' || undefined });

  const mayDecide = isApprover && state !== 'revoked';
  const shownIds = (query.data ?? []).slice(0, limits.listItems).map(({ id }) => id);
  const selected = shownIds.filter((id) => ticked.includes(id));
  const decide = async (ids, decision, reason) => {
    await decideOn(ids, decision, reason);
    setTicked((before) => before.filter((id) => !ids.includes(id)));
    setEnding(undefined);
  };
  const buttonsFor = (ids, { suffix = '', grow } = {}) =>
    state === 'requested' ? (
      <>
        <Button saves grow={grow} kind="outlined" label={`Decline${suffix}`} onPress={() => setEnding({ ids, decision: 'decline' })} />
        <Button saves grow={grow} label={`Approve${suffix}`} onPress={() => decide(ids, 'approve')} />
      </>
    ) : (
      <Button saves grow={grow} kind="outlined" label={`Revoke${suffix}`} onPress={() => setEnding({ ids, decision: 'revoke' })} />
    );

  const tabs = [
    { value: 'requested', label: waiting ? `Waiting (${waiting})` : 'Waiting' },
    { value: 'approved', label: 'Approved' },
    { value: 'revoked', label: 'Ended' },
  ];
  const selectAll = (
    <Checkbox
      label="Select all"
      value={selected.length === shownIds.length}
      onChange={(all) => setTicked(all ? shownIds : [])}
      style={{ marginLeft: 16 }}
    />
  );

  return (
    <Screen
      title="Approvals"
      subtitle="Who may edit a case's contacts"
      scroll={false}
      header={<PillTabs label="State" options={tabs} value={state} onChange={setState} />}
      add={isApprover && { label: 'Approve a worker', onPress: () => setIsGranting(true) }}
      footer={mayDecide && selected.length ? buttonsFor(selected, { suffix: ` ${selected.length}`, grow: true }) : null}
    >
      <PagedList
        query={query}
        extraData={ticked}
        header={mayDecide && shownIds.length > 1 && selectAll}
        empty={<Empty icon={mdiCheckDecagramOutline} {...nothingHere[state]} />}
        renderRow={(grant) => (
          <GrantRow
            grant={grant}
            selected={ticked.includes(grant.id)}
            onSelect={mayDecide ? () => setTicked(toggled(ticked, grant.id)) : undefined}
            actions={mayDecide && !selected.length && buttonsFor([grant.id])}
          />
        )}
      />
      {ending ? (
        <EndGrantsDialog
          decision={ending.decision}
          count={ending.ids.length}
          onDecide={(reason) => decide(ending.ids, ending.decision, reason)}
          onClose={() => setEnding(undefined)}
        />
      ) : null}
      {isGranting ? <GrantDialog onClose={() => setIsGranting(false)} /> : null}
    </Screen>
  );
};

export default Approvals;
