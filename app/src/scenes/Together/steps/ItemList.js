import { mdiPlus, mdiUndo } from '@mdi/js';
import { useState } from 'react';
import { isBlank } from '../../../../../common/text.js';
import { MOST_ITEMS } from '../../../../../common/together.js';
import Card from '../../../components/Card';
import BigButton from '../BigButton';

/** A card for each item, to add to and take from. With `startsOpen` an empty list shows a card to begin in. */
const ItemList = ({ items, onChange, renderItem, itemName, addLabel, addIcon = mdiPlus, startsOpen }) => {
  const [addedAt, setAddedAt] = useState(null);
  const [removed, setRemoved] = useState(null);
  const shown = startsOpen && !items.length ? [{}] : items;

  const add = (item) => {
    setAddedAt(shown.length);
    onChange([...items, item]);
  };
  const remove = (item) => {
    setRemoved(isBlank(item.text) ? null : item);
    onChange(items.filter((other) => other !== item));
  };
  const restore = () => {
    setRemoved(null);
    onChange([...items, removed]);
  };
  const changeItem = (item) => (changes) => onChange(shown.map((other) => (other === item ? { ...item, ...changes } : other)));
  const hasRoom = shown.length < MOST_ITEMS;

  return (
    <>
      {shown.map((item, index) => (
        <Card key={index} role="group" aria-label={`${itemName} ${index + 1}`} style={{ gap: 14 }}>
          {renderItem(item, changeItem(item), index === addedAt)}
          {items.length ? <BigButton kind="text" label="Remove this" onPress={() => remove(item)} /> : null}
        </Card>
      ))}
      {removed && hasRoom ? <BigButton kind="text" icon={mdiUndo} label="Put back what was removed" onPress={restore} /> : null}
      {hasRoom && shown.every(({ text }) => !isBlank(text)) ? (
        <BigButton kind="text" icon={addIcon} label={addLabel} onPress={() => add({})} />
      ) : null}
    </>
  );
};

export default ItemList;
