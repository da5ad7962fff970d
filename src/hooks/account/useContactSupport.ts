import { Linking } from 'react-native';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';

/** Returns a function that opens a new message in the phone's mail app. */
export function useContactSupport() {
  const showToast = useToast();
  return async (email: string, subject?: string): Promise<void> => {
    const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
    try {
      await Linking.openURL(`mailto:${email}${query}`);
    } catch {
      showToast({ message: t('help.contact.noMailApp', { email }) });
    }
  };
}
