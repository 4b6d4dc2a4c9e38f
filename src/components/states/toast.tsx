import { showMessage } from 'react-native-flash-message';
import { ToastCard, type ToastOptions } from './ToastCard';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 6000;

/** Shows and announces a passing message; the tone is `success` unless told. */
export function toast(message: string, options: ToastOptions = {}) {
  showMessage({
    message,
    duration:
      options.action || options.tone === 'error' ? READ_AND_ACT_MS : GLANCE_MS,
    renderCustomContent: () => <ToastCard message={message} {...options} />,
  });
}
