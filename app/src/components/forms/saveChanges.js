import { ask } from '../../services/dialogs';
import Card from '../Card';
import Text from '../Text';
import { describeValue } from './describeValue';

const askWhichToKeep = (field, mine, theirs) =>
  ask({
    title: `Someone else changed “${field.label}” meanwhile`,
    message: Object.entries({ Theirs: theirs, Yours: mine }).map(([whose, value]) => (
      <Card key={whose}>
        <Text variant="small">{whose}</Text>
        <Text selectable>{describeValue(field, value)}</Text>
      </Card>
    )),
    choices: [
      { label: 'Keep theirs', value: 'theirs', kind: 'outlined' },
      { label: 'Keep mine', value: 'mine' },
    ],
  });

/** Patches a record. Where someone else changed the same field meanwhile, the user sees both values and chooses. */
export const saveChanges = async (records, base, changes) => {
  if (!Object.keys(changes).length) return base;
  try {
    return await records.patch(base, changes);
  } catch (error) {
    if (!error.clashes) throw error;
    const kept = { ...changes };
    for (const key of error.clashes) {
      const choice = await askWhichToKeep(records.entity.fields[key], changes[key], error.current[key]);
      if (!choice) throw error;
      if (choice === 'theirs') delete kept[key];
    }
    return saveChanges(records, error.current, kept);
  }
};
