import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import { ShopPage } from '@/components/account/ShopPage';
import { ContactSkeleton } from '@/components/account/skeletons/ContactSkeleton';
import { EmptyView } from '@/components/common/EmptyView';
import { LinkButton } from '@/components/common/LinkButton';
import { useContactSupport } from '@/hooks/account/useContactSupport';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';

export function ContactScreen() {
  const showToast = useToast();
  const contactSupport = useContactSupport();

  async function copyAddress(email: string): Promise<void> {
    await setStringAsync(email);
    showToast({ message: t('help.contact.copied') });
  }

  return (
    <ShopPage title={t('help.contact.title')} skeleton={<ContactSkeleton />}>
      {({ supportEmail }) => (
        <EmptyView
          illustration="yarn"
          title={t('help.contact.heading')}
          message={supportEmail ? t('help.contact.message') : t('help.contact.unavailable')}
          actionLabel={supportEmail ? t('help.contact.write') : undefined}
          onActionPress={() => contactSupport(supportEmail)}
        >
          {supportEmail ? (
            <LinkButton
              icon={Copy}
              label={supportEmail}
              accessibilityHint={t('help.contact.copy')}
              onPress={() => copyAddress(supportEmail)}
            />
          ) : null}
        </EmptyView>
      )}
    </ShopPage>
  );
}
