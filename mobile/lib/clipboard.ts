import { setStringAsync } from 'expo-clipboard';
import i18next from 'i18next';
import { flashMessage } from './toast';

/** Says how it went, and resolves to whether the text was copied. */
export async function copyText(
  text: string,
  done: string = i18next.t('records.copied'),
): Promise<boolean> {
  const isCopied = await setStringAsync(text);
  flashMessage(isCopied ? 'success' : 'error', isCopied ? done : i18next.t('records.notCopied'));
  return isCopied;
}
