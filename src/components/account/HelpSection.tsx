import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';

import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';

import { AccountSection } from './AccountSection';
import { RowGroup } from './RowGroup';

export function HelpSection() {
  const { navigate } = useNavigation();
  return (
    <AccountSection title={t('account.sections.help')}>
      <RowGroup>
        <ListRow
          icon={Truck}
          title={t('help.shipping.title')}
          onPress={() => navigate('ShippingAndReturns')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('help.privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <ListRow icon={Mail} title={t('help.contact.title')} onPress={() => navigate('Contact')} />
      </RowGroup>
    </AccountSection>
  );
}
