import {useRef, useState} from 'react';
import {useToast} from '../components/dialogs/ToastProvider';
import {useErrorFormat, type ErrorMessages} from './useErrorFormat';

/**
 * Wraps an action for a control: a call is ignored while the previous one is
 * pending, and a failure is shown as an error toast.
 */
export const useAsyncAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  featureMessages?: ErrorMessages,
): [runAction: (...args: Args) => Promise<void>, isPending: boolean] => {
  const showToast = useToast();
  const formatError = useErrorFormat(featureMessages);
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isLocked = useRef(false);

  const runAction = async (...args: Args) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(formatError(error), 'error');
    } finally {
      isLocked.current = false;
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};
