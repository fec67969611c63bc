import { useEffect } from 'react';
import { entryEntity } from '../../../../common/entities/entries.js';
import { can } from '../../../../common/rights.js';
import { entries, finalEntries } from '../../queries/entries';
import { useRights } from '../../services/signInState';
import { useLatest } from '../../utils/useLatest';

const LONGEST_WAIT_MS = 40;

/**
 * Fetches the first entries of a case that is about to open, and calls `onReady` when they are there or a moment has passed.
 * On a fast network the case is then drawn once, whole, instead of twice.
 */
const FirstEntries = ({ caseId, onReady }) => {
  const { data } = entries.usePages({ caseId, ...finalEntries }, { enabled: can(useRights(), entryEntity) });
  const latest = useLatest(onReady);
  const isThere = Boolean(data);
  useEffect(() => {
    const timer = setTimeout(() => latest.current(), isThere ? 0 : LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isThere, latest]);
  return null;
};

export default FirstEntries;
