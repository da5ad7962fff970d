import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';
import { t } from '@/i18n';

import { FeedbackStateContext } from './FeedbackProvider';
import { ModalFrame } from './ModalFrame';
import { RetryView } from './RetryView';
import { Toast } from './Toast';

/**
 * Draws the toast and the Retry prompt. The app has one layer and each open sheet another, because
 * a sheet is a native window that covers the app's.
 */
export function FeedbackLayer() {
  const layerId = useId();
  const { registerLayer } = useFeedback();
  const { toast, retryPrompt, topLayerId } = useContext(FeedbackStateContext);

  useEffect(() => registerLayer(layerId), [registerLayer, layerId]);

  if (layerId !== topLayerId) return null;
  return (
    <View style={styles.layer}>
      {toast && <Toast toast={toast} />}
      {retryPrompt && (
        <ModalFrame visible label={t('common.retry')} onClose={retryPrompt.onBack}>
          <RetryView {...retryPrompt} />
        </ModalFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
