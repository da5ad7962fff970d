import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { ButtonPair } from '@/components/common/ButtonPair';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function HomeActions() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <ButtonPair
      actions={[
        {
          label: t('home.snapRoom'),
          icon: Camera,
          variant: 'primary',
          onPress: () => navigation.navigate('RoomSnap'),
        },
        {
          label: t('home.findRug'),
          icon: Sparkles,
          variant: 'secondary',
          onPress: () => openTab('Studio'),
        },
      ]}
    />
  );
}
