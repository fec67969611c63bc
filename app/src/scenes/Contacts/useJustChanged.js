import { useEffect, useRef, useState } from 'react';
import { useMe } from '../../services/signInState';

const HIGHLIGHT_MS = 6000;

/** For a few seconds after someone else has added or changed the contact, words that say who. */
export const useJustChanged = ({ id, version, updatedAt, updatedBy, updatedByName = 'a colleague' }) => {
  const myId = useMe()?.id;
  const seen = useRef({});
  const [highlighted, setHighlighted] = useState();

  useEffect(() => {
    const isNews = seen.current.id === id ? version > seen.current.version : Math.abs(Date.now() - updatedAt) < HIGHLIGHT_MS;
    seen.current = { id, version };
    if (!isNews || updatedBy === myId) return undefined;
    setHighlighted(`${id} ${version}`);
    const timer = setTimeout(setHighlighted, HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [id, version, updatedAt, updatedBy, myId]);

  return highlighted === `${id} ${version}` ? `${version > 1 ? 'Changed' : 'Added'} just now by ${updatedByName}` : null;
};
