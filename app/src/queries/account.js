import { useEffect, useState } from 'react';
import { api } from '../services/api';
import { useIsOffline } from '../services/connection';
import { beginStay } from '../services/session';
import { forgetAddress } from '../services/shell';

export const signIn = async (credentials) => beginStay(await api.post('/auth/sign-in', credentials));

export const changePassword = async (passwords) => beginStay(await api.post('/auth/password', passwords));

export const setUp = async (form) => {
  const answer = await api.post('/setup', form);
  forgetAddress();
  beginStay(answer);
};

/** Whether the server still has no organisation. */
export const useNeedsSetup = () => {
  const [needed, setNeeded] = useState(false);
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    api.get('/setup').then(
      (answer) => setNeeded(answer.needed),
      () => {}
    );
  }, [isOffline]);
  return needed;
};
