import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { layoutStyles } from '../layout';
import { PreviewMessage } from '../PreviewMessage';

const STEPS = [
  { name: 'scan', icon: ScanLine },
  { name: 'place', icon: Pointer },
  { name: 'size', icon: Lock },
] as const;

export function ArGuide({ onStart }: { onStart(): void }) {
  const styles = useStyles();

  return (
    <PreviewMessage title={t('preview.guide.title')}>
      {STEPS.map(({ name, icon }) => (
        <View key={name} style={styles.step}>
          <View style={styles.iconFrame}>
            <Icon icon={icon} color="primary" />
          </View>
          <View style={layoutStyles.fill}>
            <Text variant="bodyStrong">{t(`preview.guide.${name}Title`)}</Text>
            <Text color="foregroundMuted">{t(`preview.guide.${name}Message`)}</Text>
          </View>
        </View>
      ))}
      <Button label={t('preview.guide.start')} variant="tonal" onPress={onStart} />
    </PreviewMessage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.sm },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
