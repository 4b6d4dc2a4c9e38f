import Clipboard from '@react-native-clipboard/clipboard';
import { toast } from '../components';

/** Puts the text on the clipboard and says so: "Code copied". */
export function copyText(what: string, text: string) {
  Clipboard.setString(text);
  toast(`${what} copied`);
}
