import Eraser from 'lucide-react-native/icons/eraser';
import Receipt from 'lucide-react-native/icons/receipt-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useRequestDeletion } from '@/hooks/account/useAccountDeletion';
import { t } from '@/i18n';
import type { DeletionSummary } from '@/services/api/generatedApi';

import { PageIntroduction } from './PageIntroduction';
import { RowGroup } from './RowGroup';

export function DeletionRequest({ summary }: { summary: DeletionSummary }) {
  const { requestDeletion, isRequesting } = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const { gracePeriodDays: days, undeliveredOrderCount: count } = summary;

  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} />}
      bottomBar={
        <Button
          variant="danger"
          label={t('deletion.action')}
          loading={isRequesting}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageIntroduction icon={UserRoundX} title={t('deletion.heading')}>
        <Text color="foregroundMuted">{t('deletion.message', { days })}</Text>
      </PageIntroduction>
      {count > 0 && <Notice tone="warning" message={t('deletion.undeliveredOrders', { count })} />}
      <RowGroup>
        <ListRow
          icon={Eraser}
          title={t('deletion.removedTitle')}
          subtitle={t('deletion.removedMessage')}
        />
        <ListRow
          icon={Receipt}
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptMessage')}
        />
      </RowGroup>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { days })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.keep')}
        onConfirm={() => {
          setIsConfirming(false);
          void requestDeletion();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
