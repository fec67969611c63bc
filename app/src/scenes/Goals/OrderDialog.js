import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import OfflineBanner from '../../components/OfflineBanner';
import { orderGoals } from '../../queries/goals';
import { titleOf } from './planning';

const swapped = (list, a, b) => Object.assign([...list], { [a]: list[b], [b]: list[a] });

const OrderDialog = ({ caseId, goals, onClose }) => {
  const [ordered, setOrdered] = useState(goals);
  const save = () =>
    orderGoals(
      caseId,
      ordered.map(({ id }) => id)
    ).then(onClose);
  const mover = (index, step, icon, direction) => (
    <Button
      key={direction}
      iconOnly
      kind="text"
      icon={icon}
      label={`Move “${titleOf(ordered[index])}” ${direction}`}
      disabled={!ordered[index + step]}
      onPress={() => setOrdered(swapped(ordered, index, index + step))}
    />
  );

  return (
    <Dialog
      title="Most important first"
      onClose={onClose}
      actions={
        <>
          <Button kind="outlined" label="Cancel" onPress={onClose} />
          <Button saves label="Save" onPress={save} />
        </>
      }
    >
      <Card rows>
        {ordered.map((goal, index) => (
          <ListRow key={goal.id} title={titleOf(goal)} action={[mover(index, -1, mdiArrowUp, 'up'), mover(index, 1, mdiArrowDown, 'down')]} />
        ))}
      </Card>
      <OfflineBanner />
    </Dialog>
  );
};

export default OrderDialog;
