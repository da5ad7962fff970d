import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { useContactSupport } from '@/hooks/account/useContactSupport';
import { useShop } from '@/hooks/catalog/useShop';
import { t } from '@/i18n';

export function OrderContactRow({ orderNumber }: { orderNumber: string }) {
  const email = useShop().currentData?.supportEmail;
  const contactSupport = useContactSupport();
  if (!email) return null;

  return (
    <View>
      <Divider />
      <ListRow
        icon={Mail}
        title={t('orders.contact.title')}
        subtitle={email}
        onPress={() => contactSupport(email, t('orders.contact.subject', { orderNumber }))}
      />
    </View>
  );
}
