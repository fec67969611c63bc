import { useEffect } from 'react';
import { forgetAddress } from '../../services/shell';
import { listenTo } from '../../utils/listenTo';
import { useLatest } from '../../utils/useLatest';

// There is always one more step in the history, so that Back does not leave the page, and the visit with it.
const stayOnPage = () => {
  forgetAddress();
  window.history.pushState(null, '', '/');
};

/** The browser's Back calls `onBack` and does nothing else. */
export const useBackKey = (onBack) => {
  const latest = useLatest(onBack);
  useEffect(() => {
    stayOnPage();
    return listenTo(window, ['popstate'], () => {
      stayOnPage();
      latest.current?.();
    });
  }, [latest]);
};
