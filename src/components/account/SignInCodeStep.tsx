import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import type { SignInFlow } from '@/hooks/account/useSignIn';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useCountdown } from '@/hooks/common/useCountdown';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { sizes, typography } from '@/theme';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { PageIntroduction } from './PageIntroduction';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeStep({ flow }: { flow: SignInFlow }) {
  const showToast = useToast();
  const [typedCode, setTypedCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { problem } = flow;
  const isCodeRefused = problem?.kind === 'invalidCode';
  const code = isCodeRefused ? '' : typedCode;
  useAndroidBack(flow.changeEmail);

  function changeCode(nextCode: string): void {
    setTypedCode(nextCode);
    flow.clearProblem();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void flow.verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await flow.sendCode(flow.email))) return;
    setTypedCode('');
    restartCountdown();
    showToast({ message: t('signIn.resent') });
  }

  return (
    <Screen
      header={<StackHeader onBack={flow.changeEmail} />}
      bottomBar={
        <Button
          label={t('signIn.action')}
          disabled={code.length < CODE_LENGTH}
          loading={flow.isVerifying}
          onPress={() => flow.verifyCode(code)}
        />
      }
    >
      <PageIntroduction icon={MailOpen} title={t('signIn.codeTitle')}>
        <View accessible>
          <Text color="foregroundMuted">{t('signIn.codeMessage')}</Text>
          <Text variant="bodyStrong">{flow.email}</Text>
        </View>
      </PageIntroduction>
      <CodeInput value={code} isInvalid={isCodeRefused} onChange={changeCode} />
      {problem ? (
        <Notice
          tone="error"
          title={isCodeRefused ? t('signIn.codeRefusedTitle') : undefined}
          message={problem.message}
        />
      ) : (
        <Text variant="caption" color="foregroundMuted">
          {t('signIn.codeHint')}
        </Text>
      )}
      <View>
        {remainingSeconds > 0 ? (
          <Text color="foregroundMuted" style={styles.countdown}>
            {t('signIn.resendCountdown', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <LinkButton
            label={t('signIn.resend')}
            disabled={flow.isSendingCode || flow.isVerifying}
            onPress={resendCode}
          />
        )}
        <LinkButton label={t('signIn.changeEmail')} onPress={flow.changeEmail} />
      </View>
    </Screen>
  );
}

// As tall as the button that replaces it.
const styles = StyleSheet.create({
  countdown: { paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2 },
});
