import { useEffect } from 'react';
import { listenTo } from '../../../utils/listenTo';
import { useLatest } from '../../../utils/useLatest';

/** Calls `onSave` on Ctrl or Cmd with Enter. A held key counts once, so that it cannot confirm as well. */
export const useSaveShortcut = (onSave, isActive) => {
  const latest = useLatest(onSave);
  useEffect(() => {
    if (!isActive) return undefined;
    return listenTo(window, ['keydown'], (event) => {
      if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey) || event.isComposing) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) latest.current();
    });
  }, [latest, isActive]);
};
