import {
  createContext,
  useCallback,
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

const DURATION_MS: Record<ToastTone, number> = {success: 3000, error: 7000};
const TOP_BAR_CLEARANCE = 64;

const styles = StyleSheet.create({
  toast: {position: 'absolute', left: 8, right: 8, pointerEvents: 'none'},
});

const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast =>
  useRequiredContext(ToastContext, 'ToastProvider');

/** Shows one toast at a time below the top bar, where the keyboard cannot cover it. */
export const ToastProvider = ({children}: PropsWithChildren) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; tone: ToastTone} | null>(
    null,
  );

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
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, {top: insets.top + TOP_BAR_CLEARANCE}]}>
          <Banner {...toast} />
        </View>
      )}
    </ToastContext>
  );
};
