import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';

import { announce } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { getErrorStatus, isConnectionError, isServerError } from '@/services/api/errors';

import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Screen } from './Screen';

interface RetryViewProps {
  onRetry?: () => void;
  /** Selects the wording; without it, the connection is reported as lost. */
  error?: unknown;
  retrying?: boolean;
  onBack?: () => void;
}

function getErrorKind(error: unknown) {
  if (isServerError(error)) return 'server';
  if (error === undefined || isConnectionError(error)) return 'connection';
  return getErrorStatus(error) === 404 ? 'notFound' : 'unexpected';
}

export function RetryView({ onRetry, error, retrying = false, onBack }: RetryViewProps) {
  const errorKind = getErrorKind(error);
  const title = t(`common.errors.${errorKind}Title`);

  useEffect(() => {
    if (!retrying) announce(title);
  }, [title, retrying]);

  return (
    <Screen>
      <EmptyView
        illustration="brokenThread"
        title={title}
        message={t(`common.errors.${errorKind}Message`)}
      />
      <Button
        icon={RotateCw}
        label={t('common.retry')}
        loading={retrying}
        onPress={() => onRetry?.()}
      />
      {onBack && <Button compact variant="ghost" label={t('common.goBack')} onPress={onBack} />}
    </Screen>
  );
}
