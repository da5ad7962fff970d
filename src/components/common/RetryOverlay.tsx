import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import type { RetryPrompt } from '@/hooks/common/useFeedback';
import { t } from '@/i18n';
import { useTheme } from '@/theme';

import { RetryView } from './RetryView';

/**
 * Covers its siblings with the Retry page. It is not a Modal: iOS refuses to present one while
 * another is closing, and an offline request fails before its confirmation dialog has faded out.
 */
export function RetryOverlay({ prompt }: { prompt: RetryPrompt }) {
  const { scheme } = useTheme();
  const { onBack } = prompt;

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onBack);

  return (
    <View
      aria-modal
      role="dialog"
      aria-label={t('common.retry')}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onBack}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <RetryView {...prompt} />
    </View>
  );
}
