import { useMemo, useState } from 'react';
import { excerptOf } from '../../../../common/entrySearch.js';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Excerpt from './Excerpt';

const LONG_FROM = { characters: 1400, lines: 16 };
const FOLDED_LINES = 10;
// More than the folded lines can hold. Laying out the rest unseen would make scrolling stutter.
const FOLDED_CHARACTERS = 6000;

const isLong = (text) => text.length > LONG_FROM.characters || text.split('\n').length > LONG_FROM.lines;

/** An entry's or an amendment's text. A long one is folded unless `whole`; in a search it is the stretch around the match. */
const EntryText = ({ text: stored = '', search, whole }) => {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const text = useMemo(() => stored.replaceAll('\uFFFC', '').trim(), [stored]);
  const excerpt = useMemo(() => search && excerptOf(text, search), [text, search]);
  if (!text) return null;

  const isCut = excerpt ? [excerpt[0], excerpt.at(-1)].some((part) => part.isCut) : !whole && isLong(text);
  const isFolded = isCut && !isUnfolded;
  return (
    <>
      {excerpt && !isUnfolded ? (
        <Excerpt parts={excerpt} />
      ) : (
        <Text selectable numberOfLines={isFolded ? FOLDED_LINES : undefined}>
          {isFolded ? text.slice(0, FOLDED_CHARACTERS) : text}
        </Text>
      )}
      {isCut ? (
        <Button
          small
          kind="text"
          label={isFolded ? 'Show all' : 'Show less'}
          aria-expanded={!isFolded}
          onPress={() => setIsUnfolded(isFolded)}
          style={{ alignSelf: 'flex-start', marginLeft: -8, marginVertical: -8 }}
        />
      ) : null}
    </>
  );
};

export default EntryText;
