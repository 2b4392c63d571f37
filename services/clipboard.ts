import { setStringAsync } from 'expo-clipboard';

import { showDone, showError } from './toast';

/** `what` names it in the confirmation, as in "Link copied". */
export function copyText(what: string, text: string) {
  setStringAsync(text).then(() => showDone(`${what} copied`), showError);
}
