import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useCountdown } from '@/hooks/useCountdown';
import type { SignInFlow } from '@/hooks/useSignIn';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { PageIntroduction } from './PageIntroduction';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeStep({ flow }: { flow: SignInFlow }) {
  const showToast = useToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { problem } = flow;
  const isCodeRefused = problem?.kind === 'invalidCode';

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    flow.clearProblem();
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void flow.verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await flow.sendCode(flow.email))) return;
    setCode('');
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
        <Text color="foregroundMuted">
          {t('signIn.codeMessage')} <Text variant="bodyStrong">{flow.email}</Text>
        </Text>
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
        <LinkButton
          label={
            remainingSeconds > 0
              ? t('signIn.resendCountdown', { seconds: remainingSeconds })
              : t('signIn.resend')
          }
          disabled={remainingSeconds > 0 || flow.isSendingCode}
          onPress={resendCode}
        />
        <LinkButton label={t('signIn.changeEmail')} onPress={flow.changeEmail} />
      </View>
    </Screen>
  );
}
