import { SignInCodeStep } from '@/components/account/SignInCodeStep';
import { SignInEmailStep } from '@/components/account/SignInEmailStep';
import { useSignIn } from '@/hooks/account/useSignIn';

export function SignInScreen() {
  const flow = useSignIn();
  return flow.step === 'email' ? <SignInEmailStep flow={flow} /> : <SignInCodeStep flow={flow} />;
}
