import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';

export function GuestCard() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text variant="title">{t('account.guestTitle')}</Text>
      <Text color="foregroundMuted">{t('account.guestMessage')}</Text>
      <Button
        label={t('signIn.action')}
        style={styles.button}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.page },
  button: { marginTop: spacing.md },
});
