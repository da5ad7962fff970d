import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useSignOut } from '@/hooks/account/useSignOut';
import { t } from '@/i18n';

export function SignOutButton() {
  const { signOut, isSigningOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut')}
        loading={isSigningOut}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={() => {
          setIsConfirming(false);
          void signOut();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
