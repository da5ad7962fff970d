import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { View } from 'react-native';

import { announce } from '@/hooks/common/useAnnouncement';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import { createStyles, spacing } from '@/theme';

import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface CachedContentBannerProps {
  onRetry: () => void;
  retrying?: boolean;
}

export function CachedContentBanner({ onRetry, retrying = false }: CachedContentBannerProps) {
  const styles = useStyles();
  const { top } = useScreenInsets();

  useEffect(() => {
    announce(t('common.offlineBanner'));
  }, []);

  return (
    <View role="alert" style={[styles.banner, { paddingTop: top }]}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="caption" style={styles.message}>
        {t('common.offlineBanner')}
      </Text>
      <LinkButton label={t('common.retry')} disabled={retrying} onPress={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
}));
