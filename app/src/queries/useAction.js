import { useRef, useState } from 'react';
import { toast } from '../services/dialogs';

/** Runs `work` for a button: once at a time however often it is tapped, and with a failure shown. Gives `[run, isBusy]`. */
export const useAction = (work) => {
  const running = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const run = async (...parameters) => {
    if (running.current) return undefined;
    running.current = true;
    setIsBusy(true);
    try {
      return await work(...parameters);
    } catch (error) {
      toast(error.message, { error: true });
      return undefined;
    } finally {
      running.current = false;
      setIsBusy(false);
    }
  };
  return [run, isBusy];
};
