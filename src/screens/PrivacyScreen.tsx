import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import Lock from 'lucide-react-native/icons/lock';

import { PolicyText } from '@/components/account/PolicyText';
import { RowGroup } from '@/components/account/RowGroup';
import { ShopPage } from '@/components/account/ShopPage';
import { ListRow } from '@/components/common/ListRow';
import { t } from '@/i18n';

export function PrivacyScreen() {
  return (
    <ShopPage title={t('help.privacy.title')}>
      {(shop) => (
        <>
          <RowGroup>
            <ListRow
              icon={Camera}
              title={t('help.privacy.photosTitle')}
              subtitle={t('help.privacy.photosMessage')}
            />
            <ListRow
              icon={Lock}
              title={t('help.privacy.paymentTitle')}
              subtitle={t('help.privacy.paymentMessage')}
            />
            <ListRow
              icon={Eraser}
              title={t('help.privacy.deletionTitle')}
              subtitle={t('help.privacy.deletionMessage')}
            />
          </RowGroup>
          <PolicyText title={t('help.privacy.policyHeading')} text={shop.privacyPolicy} />
        </>
      )}
    </ShopPage>
  );
}
