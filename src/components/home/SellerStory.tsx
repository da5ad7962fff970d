import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { formatRugCount } from '@/utils/rugLabels';

export function SellerStory({ rugCount }: { rugCount: number }) {
  const openTab = useOpenTab();
  return (
    <View style={styles.story}>
      <Illustration name="loom" width={150} />
      <Text variant="overline" color="foregroundMuted">
        {t('home.story.overline')}
      </Text>
      <Text variant="title" align="center" style={styles.title}>
        {t('home.story.title')}
      </Text>
      <Text color="foregroundMuted" align="center">
        {t('home.story.message')}
      </Text>
      <Button
        variant="secondary"
        label={t('home.browseAll', { rugCount: formatRugCount(rugCount) })}
        onPress={() => openTab('Search', { query: '' })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  story: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.page,
  },
  title: { maxWidth: 280 },
  button: { alignSelf: 'stretch', marginTop: spacing.md },
});
