import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Palette from 'lucide-react-native/icons/palette';
import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';

import { CartButton } from '@/components/cart/CartButton';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';

import { RoomIllustration } from './RoomIllustration';

const TOPICS = [
  { name: 'color', icon: Palette },
  { name: 'size', icon: Ruler },
  { name: 'style', icon: Footprints },
] as const;

export function StudioIntro() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { roomType, color, snapPalette } = useStudioDraft().draft;
  const roomColors = color === 'snap' ? snapPalette : undefined;

  return (
    <Screen
      header={<TabHeader title={t('studio.title')} right={<CartButton />} />}
      bottomBar={
        <Button
          label={t(roomType ? 'studio.intro.resume' : 'studio.intro.start')}
          onPress={() => navigation.navigate('StudioQuestion', { question: 'room' })}
        />
      }
    >
      <RoomIllustration roomType={roomType ?? 'bedroom'} palette={roomColors} />
      <View style={styles.heading}>
        <Text variant="title">
          {t(roomColors ? 'studio.intro.paletteReady' : 'studio.intro.title')}
        </Text>
        <Text color="foregroundMuted">{t('studio.intro.message')}</Text>
      </View>
      {TOPICS.map(({ name, icon }) => (
        <View key={name} style={styles.topic}>
          <View style={styles.topicIcon}>
            <Icon icon={icon} color="primary" />
          </View>
          <View style={styles.topicText}>
            <Text variant="bodyStrong">{t(`studio.intro.${name}`)}</Text>
            <Text variant="caption" color="foregroundMuted">
              {t(`studio.intro.${name}Detail`)}
            </Text>
          </View>
        </View>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: spacing.xs },
  topic: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicIcon: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.primarySoft },
  topicText: { flex: 1 },
}));
