import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';

import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';

import { AccountSection } from './AccountSection';
import { RowGroup } from './RowGroup';

export function ShoppingSection() {
  const { navigate } = useNavigation();
  return (
    <AccountSection title={t('account.sections.shopping')}>
      <RowGroup>
        <ListRow icon={Package} title={t('account.orders')} onPress={() => navigate('Orders')} />
        <ListRow icon={MapPin} title={t('addresses.title')} onPress={() => navigate('Addresses')} />
        <ListRow
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
      </RowGroup>
    </AccountSection>
  );
}
