import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { usePushPermission } from '@/hooks/account/usePushPermission';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { IconBadge } from './IconBadge';

/** Explains pushes before the system's dialog, which iOS shows only once. */
export function PushPrompt() {
  const showToast = useToast();
  const { permission, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useState(false);
  if (permission !== 'undetermined' || isAnswered) return null;

  async function acceptPrompt(): Promise<void> {
    const answer = await requestPermission();
    setIsAnswered(true);
    if (answer === 'granted') showToast({ message: t('notifications.prompt.accepted') });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconBadge icon={Bell} size={sizes.touchTarget} />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {t('notifications.prompt.title')}
          </Text>
          <Text color="foregroundMuted">{t('notifications.prompt.message')}</Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="ghost"
          label={t('notifications.prompt.decline')}
          style={styles.action}
          onPress={() => setIsAnswered(true)}
        />
        <Button
          compact
          variant="secondary"
          label={t('notifications.prompt.accept')}
          style={styles.action}
          onPress={acceptPrompt}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: spacing.md },
  explanation: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
