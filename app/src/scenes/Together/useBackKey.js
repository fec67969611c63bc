import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from '../../utils/useLatest';

/** Android's Back key calls `onBack` and does nothing else. */
export const useBackKey = (onBack) => {
  const latest = useLatest(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [latest]);
};
