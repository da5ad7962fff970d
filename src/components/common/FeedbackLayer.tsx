import { useContext, useEffect, useId, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useFeedback } from '@/hooks/common/useFeedback';

import { FeedbackStateContext } from './FeedbackProvider';
import { RetryOverlay } from './RetryOverlay';
import { Toast } from './Toast';

interface FeedbackLayerProps extends PropsWithChildren {
  /** False while the window that holds this layer is closing. */
  isEnabled?: boolean;
}

/**
 * Draws the toast and the Retry prompt over `children`. The app has one layer and each open sheet
 * another, because a sheet is a native window that covers the app's.
 */
export function FeedbackLayer({ isEnabled = true, children }: FeedbackLayerProps) {
  const layerId = useId();
  const { registerLayer } = useFeedback();
  const { topLayerId, bottomBar, ...feedback } = useContext(FeedbackStateContext);
  const { toast, retryPrompt }: Partial<typeof feedback> = layerId === topLayerId ? feedback : {};

  useEffect(() => {
    if (isEnabled) return registerLayer(layerId);
  }, [isEnabled, registerLayer, layerId]);

  return (
    <>
      <View
        // Flattening this view would move the native screens to another parent with each prompt.
        collapsable={false}
        // Only iOS hides the siblings of an `aria-modal` view from the screen reader.
        importantForAccessibility={retryPrompt ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.toastLayer}>
        <View style={styles.toastArea}>
          {toast && <Toast toast={toast} bottomBarHeight={bottomBar?.height} />}
        </View>
      </KeyboardAvoidingView>
      {retryPrompt && <RetryOverlay prompt={retryPrompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  toastLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  toastArea: { flex: 1, pointerEvents: 'box-none' },
});
