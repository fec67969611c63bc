import { mdiClose } from '@mdi/js';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { questionState, toastState } from '../services/dialogs';
import { useSignInStatus } from '../services/signInState';
import colors from '../utils/colors';
import { radius } from '../utils/theme';
import Button from './Button';
import Question from './Question';
import Text from './Text';

const TOAST_MS = 6000;

const closeToast = () => toastState.set(null);

/** Shows what services/dialogs.js asks and tells. */
const Messages = () => {
  const toast = toastState.useValue();
  const status = useSignInStatus();
  const insets = useSafeAreaInsets();

  // A message can name a client, so none is carried over to whoever holds the device next.
  useEffect(
    () => () => {
      questionState.get()?.answer();
      closeToast();
    },
    [status]
  );

  useEffect(() => {
    const timer = toast && setTimeout(closeToast, toast.error ? 2 * TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    closeToast();
    return toast.onPress();
  };

  return (
    <>
      <Question />
      {toast && status !== 'locked' ? (
        <Toast role={toast.error ? 'alert' : 'status'} aria-live="polite" $error={toast.error} style={{ bottom: insets.bottom + 152 }}>
          <Text color="onHeader">{toast.message}</Text>
          {toast.action ? <Button kind="headerText" label={toast.action} onPress={act} /> : null}
          <Button iconOnly kind="headerText" icon={mdiClose} label="Dismiss" onPress={closeToast} />
        </Toast>
      ) : null}
    </>
  );
};

const Toast = styled.View`
  position: absolute;
  align-self: center;
  max-width: 94%;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 4px 4px 4px 16px;
  border-radius: ${radius.input}px;
  background-color: ${({ $error }) => ($error ? colors.errorToast : colors.toast)};
`;

export default Messages;
