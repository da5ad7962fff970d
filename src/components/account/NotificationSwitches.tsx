import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';

import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useUpdateAccount } from '@/hooks/account/useAccount';
import { usePushPermission } from '@/hooks/account/usePushPermission';
import { t } from '@/i18n';
import type { Account } from '@/services/api/generatedApi';

import { RowGroup } from './RowGroup';

export function NotificationSwitches({ account }: { account: Account }) {
  const updateAccount = useUpdateAccount();
  const { permission, requestPermission, openSettings } = usePushPermission();

  async function setPushEnabled(orderPushEnabled: boolean): Promise<void> {
    if (orderPushEnabled && (await requestPermission()) !== 'granted') return;
    await updateAccount({ orderPushEnabled });
  }

  return (
    <>
      {permission === 'denied' && (
        <Notice
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          actionLabel={t('notifications.openSettings')}
          onActionPress={openSettings}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('notifications.pushTitle')}
          subtitle={t('notifications.pushSubtitle')}
          value={account.orderPushEnabled && permission === 'granted'}
          disabled={permission === 'denied'}
          onValueChange={setPushEnabled}
        />
        <SwitchRow
          icon={Mail}
          title={t('notifications.emailTitle')}
          subtitle={t('notifications.emailSubtitle')}
          value={account.orderEmailEnabled}
          onValueChange={(orderEmailEnabled) => updateAccount({ orderEmailEnabled })}
        />
      </RowGroup>
    </>
  );
}
