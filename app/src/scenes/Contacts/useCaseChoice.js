import { useState } from 'react';
import { formatDate } from '../../../../common/dates.js';
import { useContactCases } from '../../queries/contacts';
import { useDebounced } from '../../utils/useDebounced';

/** The `cases` that match what is typed into a picker, and that picker's `options` and `onSearch`. */
export const useCaseChoice = () => {
  const [typed, onSearch] = useState('');
  const cases = useContactCases(useDebounced(typed.trim()));
  const options = cases.map(({ id, clientName = 'Case', birthDate }) => ({
    value: id,
    label: clientName,
    detail: birthDate && `Born ${formatDate(birthDate)}`,
  }));
  return { cases, options, onSearch };
};
