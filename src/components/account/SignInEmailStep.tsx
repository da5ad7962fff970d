import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { object, string } from 'yup';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import type { SignInFlow } from '@/hooks/account/useSignIn';
import { useExclusiveForm } from '@/hooks/common/useExclusiveForm';
import { t } from '@/i18n';

import { PageIntroduction } from './PageIntroduction';

const emailSchema = object({
  email: string().trim().required(t('signIn.emailInvalid')).email(t('signIn.emailInvalid')),
});

export function SignInEmailStep({ flow }: { flow: SignInFlow }) {
  const navigation = useNavigation();
  const { problem } = flow;
  const form = useExclusiveForm({
    initialValues: { email: flow.email },
    validationSchema: emailSchema,
    onSubmit: ({ email }) => flow.sendCode(email.trim()),
  });
  const formError = form.submitCount > 0 ? form.errors.email : undefined;

  return (
    <Screen
      header={<StackHeader />}
      bottomBar={
        <Button
          label={t('signIn.sendCode')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <PageIntroduction icon={UserRound} title={t('signIn.emailTitle')}>
        <Text color="foregroundMuted">
          {flow.hasSessionExpired ? t('signIn.expired') : t('signIn.emailMessage')}
        </Text>
      </PageIntroduction>
      <TextField
        autoFocus
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        value={form.values.email}
        error={problem?.kind === 'invalidEmail' ? problem.message : formError}
        onChangeText={(email) => {
          flow.clearProblem();
          void form.setFieldValue('email', email);
        }}
        onSubmitEditing={() => form.submitForm()}
      />
      {problem?.kind === 'other' && <Notice tone="error" message={problem.message} />}
      <LinkButton label={t('signIn.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}
