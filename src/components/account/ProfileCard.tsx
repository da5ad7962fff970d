import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';

interface ProfileCardProps {
  email: string;
  /** Undefined until the account has loaded; empty if the customer has not entered one. */
  displayName?: string;
}

export function ProfileCard({ email, displayName }: ProfileCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const [initial] = displayName || email;
  const name =
    displayName === '' ? t('account.addName') : (displayName ?? t('account.profile.title'));

  return (
    <PressableScale
      aria-label={t('account.editProfile', { name, email })}
      onPress={() => navigation.navigate('Profile')}
    >
      <Card style={styles.card}>
        {!isLargeText && !isNarrowWindow && (
          <View style={styles.avatar}>
            <Text variant="title" role="none" color="primary">
              {initial.toUpperCase()}
            </Text>
          </View>
        )}
        <View style={styles.details}>
          <Text variant={isLargeText ? 'heading' : 'title'} role="none">
            {name}
          </Text>
          <Text variant="caption" color="foregroundMuted">
            {email}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
      </Card>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  details: { flex: 1 },
}));
