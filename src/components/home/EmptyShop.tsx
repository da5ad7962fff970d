import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/common/EmptyView';
import { Screen } from '@/components/common/Screen';
import { t } from '@/i18n';
import { sizes } from '@/theme';

import { HomeHeader } from './HomeHeader';

export function EmptyShop({ onRefresh }: { onRefresh: () => void }) {
  return (
    <>
      <HomeHeader overHero={false} />
      <Screen contentStyle={styles.content}>
        <EmptyView
          illustration="loom"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          actionLabel={t('home.refresh')}
          onActionPress={onRefresh}
        />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: sizes.header } });
