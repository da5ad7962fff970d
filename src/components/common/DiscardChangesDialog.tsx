import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '@/i18n';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
}

/** Asks before the screen closes with unsaved input, whether by button, swipe or Android's Back. */
export function DiscardChangesDialog({
  hasUnsavedChanges,
  title = t('forms.discardTitle'),
  message = t('forms.discardMessage'),
}: DiscardChangesDialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== null}
      title={title}
      message={message}
      confirmLabel={t('forms.discard')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
