import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_WIDTH, useIsWide } from '../utils/theme';

export const useGutter = () => (useIsWide() ? 32 : 12);

/** The padding of whatever scrolls on the sheet. Lines keep a readable length, and the end clears the add button or the system's bar. */
export const useContentStyle = (maxWidth = READABLE_WIDTH) => {
  const isWide = useIsWide();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: gutter,
    paddingTop: isWide ? 20 : 14,
    paddingBottom: isWide ? 32 + insets.bottom : 92,
    width: '100%',
    maxWidth: maxWidth + 2 * gutter,
    alignSelf: isWide ? 'flex-start' : 'center',
  };
};
