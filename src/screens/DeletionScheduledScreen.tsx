import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { useGoBack } from '@/hooks/common/useGoBack';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/dates';

export function DeletionScheduledScreen({ route }: RootStackScreenProps<'DeletionScheduled'>) {
  const goBack = useGoBack();
  const { deletionScheduledAt, undeliveredOrderCount: count } = route.params;
  return (
    <Screen bottomBar={<Button label={t('common.done')} onPress={goBack} />}>
      <EmptyView
        illustration="rolledRug"
        title={t('deletion.scheduledTitle')}
        message={t('deletion.scheduledMessage', { date: formatDate(deletionScheduledAt) })}
      />
      {count > 0 && <Notice message={t('deletion.undeliveredOrders', { count })} />}
    </Screen>
  );
}
