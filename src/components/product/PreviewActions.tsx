import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Scan from 'lucide-react-native/icons/scan';

import { ButtonPair } from '@/components/common/ButtonPair';
import { t } from '@/i18n';

export function PreviewActions({ rugId, variantId }: { rugId: string; variantId: string }) {
  const navigation = useNavigation();
  return (
    <ButtonPair
      actions={[
        {
          label: t('product.seeInRoom'),
          icon: Scan,
          variant: 'secondary',
          onPress: () => navigation.navigate('RoomPreview', { rugId, variantId }),
        },
        {
          label: t('product.watchReel'),
          icon: Play,
          variant: 'secondary',
          onPress: () => navigation.navigate('Reel', { rugId }),
        },
      ]}
    />
  );
}
