import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {Banner} from '../Banner';

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

interface Toast {
  message: string;
  tone: ToastTone;
}

const DURATION_MS: Record<ToastTone, number> = {success: 3000, error: 7000};
const TOP_BAR_CLEARANCE = 72;

const styles = StyleSheet.create({
  toast: {position: 'absolute', left: 8, right: 8, pointerEvents: 'none'},
});

const ShowToastContext = createContext<ShowToast | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export const useToast = (): ShowToast =>
  useRequiredContext(ShowToastContext, 'ToastProvider');

/** Draws the current toast below the top bar, where the keyboard cannot cover it. */
export const ToastOutlet = () => {
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);
  return (
    toast && (
      <View style={[styles.toast, {top: insets.top + TOP_BAR_CLEARANCE}]}>
        <Banner {...toast} />
      </View>
    )
  );
};

export const ToastProvider = ({children}: PropsWithChildren) => {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastOutlet />
      </CurrentToastContext>
    </ShowToastContext>
  );
};
