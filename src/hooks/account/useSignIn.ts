import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { announce } from '@/hooks/common/useAnnouncement';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import {
  getErrorMessage,
  getErrorStatus,
  isConnectionError,
  type RequestError,
} from '@/services/api/errors';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '@/services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectExpiredUser } from '@/store/sessionSlice';
import { startSession } from '@/store/sessionThunks';

export interface SignInProblem {
  kind: 'invalidEmail' | 'invalidCode' | 'other';
  message: string;
}

function toProblem(error: RequestError): SignInProblem | null {
  if (isConnectionError(error)) return null;
  switch (getErrorStatus(error)) {
    case 401:
      return { kind: 'invalidCode', message: t('signIn.codeRefusedMessage') };
    case 422:
      return { kind: 'invalidEmail', message: t('signIn.emailInvalid') };
    case 429:
      return { kind: 'other', message: t('signIn.rateLimited') };
    default:
      return { kind: 'other', message: getErrorMessage(error) };
  }
}

/** The two steps of signing in. On success the screen closes itself. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootStackScreenProps<'SignIn'>['navigation']>();
  const goBack = useGoBack();
  const submitRequest = useSubmitRequest();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const expiredUser = useAppSelector(selectExpiredUser);
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  async function submitStep<Data>(
    sendRequest: () => PromiseLike<{ data?: Data; error?: RequestError }>,
  ) {
    setProblem(null);
    const result = await submitRequest(sendRequest);
    if (result.error) setProblem(toProblem(result.error));
    return result.error ? null : result;
  }

  /** Resolves with whether a code was sent. */
  const [sendCode, isSendingCode] = useExclusiveAction(async (recipient: string) => {
    const signInCodeRequest = { email: recipient };
    if (!(await submitStep(() => requestSignInCode({ signInCodeRequest })))) return false;
    setEmail(recipient);
    setStep('code');
    return true;
  });

  const [verifyCode, isVerifying] = useExclusiveAction(async (code: string) => {
    const result = await submitStep(() => verifySignInCode({ signInRequest: { email, code } }));
    if (!result?.data) return;
    const { deletionScheduledAt, email: accountEmail } = result.data.user;
    dispatch(startSession(result.data));
    announce(t('signIn.success', { email: accountEmail }));
    // The shopper may have left while the request was pending.
    if (!navigation.isFocused()) return;
    if (deletionScheduledAt) navigation.replace('KeepAccount', { deletionScheduledAt });
    else goBack();
  });

  function changeEmail(): void {
    setProblem(null);
    setStep('email');
  }

  return {
    step,
    email,
    problem,
    hasSessionExpired: expiredUser !== null,
    isSendingCode,
    isVerifying,
    sendCode,
    verifyCode,
    changeEmail,
    clearProblem: () => setProblem(null),
  };
}

export type SignInFlow = ReturnType<typeof useSignIn>;
