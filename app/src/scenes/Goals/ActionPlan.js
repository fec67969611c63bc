import { useState } from 'react';
import { actionEntity } from '../../../../common/entities/goals.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Loaded from '../../components/Loaded';
import Text from '../../components/Text';
import { actions } from '../../queries/goals';
import { useRights } from '../../services/signInState';
import { dateOf, today } from '../../utils/time';
import ActionDialog from './ActionDialog';
import ActionRow from './ActionRow';
import { useMayChange } from './planning';
import NewAction from './NewAction';

const isPast = ({ done, doneAt }) => done && dateOf(doneAt) < today();

/** The actions of `place`, a `{ goalId }` or the goalless ones of a `{ caseId }`, to tick off, change and add to. */
const ActionPlan = ({ place, theCase, addLabel, emptyText }) => {
  const query = actions.useAll(place);
  const may = useMayChange(theCase);
  const mayEdit = can(useRights(), actionEntity, 'write') && may(actionEntity);
  const [edited, setEdited] = useState(null);
  const [showsPast, setShowsPast] = useState(false);

  const renderList = (all) => {
    const own = all.filter(({ goalId }) => place.goalId || !goalId);
    const pastCount = own.filter(isPast).length;
    const shown = own.filter((action) => showsPast || !isPast(action));
    return (
      <>
        {shown.length ? (
          <Card rows style={{ paddingVertical: 4 }}>
            {shown.map((action) => (
              <ActionRow key={action.id} action={action} theCase={theCase} onEdit={mayEdit && setEdited} />
            ))}
          </Card>
        ) : (
          <Text color="muted">{emptyText}</Text>
        )}
        {pastCount && !showsPast ? (
          <Button small kind="text" label={`Show ${pastCount} done`} onPress={() => setShowsPast(true)} style={{ alignSelf: 'flex-start' }} />
        ) : null}
      </>
    );
  };

  return (
    <Column>
      <Loaded query={query}>{renderList}</Loaded>
      <NewAction label={addLabel} theCase={theCase} place={place} />
      {edited ? <ActionDialog action={edited} theCase={theCase} onClose={() => setEdited(null)} /> : null}
    </Column>
  );
};

export default ActionPlan;
