import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {useEventListener} from 'hooks/useEventListener';
import {useServices} from 'hooks/useServices';
import {ToastView} from './ToastView';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Shows the toasts of `services.prompts`. */
export const ToastHost = () => {
  const [toast, setToast] = useState(null);
  useEventListener(useServices().prompts, 'toast', setToast);

  // Showing from an effect lets a closing Overlay unmount its ToastView first.
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      Toast.show({
        props: toast,
        visibilityTime:
          toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
      });
    }
  }, [toast]);

  return <ToastView />;
};
