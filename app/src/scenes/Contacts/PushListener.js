import { useEffect } from 'react';
import { toast } from '../../services/dialogs';
import { pushGateway } from '../../services/push';
import { newId } from '../../utils/newId';
import { openNotice } from './openNotice';

/** Shows each push for as long as the user is signed in and the app is unlocked. */
const PushListener = () => {
  useEffect(() => {
    const stopListening = pushGateway.onMessage((notice) => toast(notice.text, { action: 'Open', onPress: () => openNotice(notice) }));
    pushGateway.register(newId());
    return () => {
      stopListening();
      pushGateway.unregister();
    };
  }, []);
  return null;
};

export default PushListener;
