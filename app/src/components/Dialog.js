import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useSignInStatus } from '../services/signInState';
import DialogFrame from './DialogFrame';
import Question, { questionHosts } from './Question';

/** A dialog, open for as long as it is rendered. `actions` are its buttons. It hides behind the lock, so keep typed text in its parent. */
const Dialog = (props) => {
  const id = useId();
  const isHost = useSignInStatus() !== 'locked' && Platform.OS === 'ios';
  useLayoutEffect(() => {
    if (!isHost) return undefined;
    questionHosts.set([...questionHosts.get(), id]);
    return () => questionHosts.set(questionHosts.get().filter((other) => other !== id));
  }, [id, isHost]);

  return <DialogFrame {...props} above={<Question host={id} />} />;
};

export default Dialog;
