import { useEffect, useState } from 'react';
import { joinedTargets } from '../../../../common/importColumns.js';
import { previewImport } from '../../queries/contactImports';
import { pickFiles } from '../../services/files';

/** A chosen file, the user's corrections, and the server's preview of both. The last preview stays while the next is read. */
export const useImportPreview = (caseId) => {
  const [file, setFile] = useState();
  const [choices, setChoices] = useState({ caseId });
  const [result, setResult] = useState({});

  useEffect(() => () => file?.release(), [file]);

  useEffect(() => {
    if (!file) return undefined;
    let isCurrent = true;
    const settle = (outcome) => isCurrent && setResult((last) => ({ preview: last.preview, ...outcome, choices }));
    previewImport(file, choices).then(
      (preview) => settle({ preview }),
      (error) => settle({ error })
    );
    return () => {
      isCurrent = false;
    };
  }, [file, choices]);

  const startWith = (next) => {
    setFile(next);
    setChoices({ caseId });
    setResult({});
  };

  const { preview, error } = result;
  const mapping = choices.mapping ?? preview?.columns.map(({ target }) => target);
  const mapColumn = (column, chosen) => {
    const isTaken = (target) => target === chosen && !(chosen in joinedTargets);
    setChoices({ ...choices, mapping: mapping.map((target, index) => (index === column ? chosen : isTaken(target) ? null : target)) });
  };

  return {
    file,
    choices,
    preview,
    error,
    mapping,
    mapColumn,
    isReading: Boolean(file) && result.choices !== choices,
    chooseFile: async () => {
      const [picked] = await pickFiles({ multiple: false });
      if (picked) startWith(picked);
    },
    // Another sheet has other columns and other dates.
    answer: (key, value) => setChoices(key === 'sheet' ? { caseId, sheet: value } : { ...choices, [key]: value }),
    readAgain: () => setChoices({ ...choices }),
    clear: () => startWith(undefined),
  };
};
