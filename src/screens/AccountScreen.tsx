import { StyleSheet, View } from 'react-native';

import { GuestCard } from '@/components/account/GuestCard';
import { HelpSection } from '@/components/account/HelpSection';
import { PendingDeletionNotice } from '@/components/account/PendingDeletionNotice';
import { PreferenceSections } from '@/components/account/PreferenceSections';
import { ProfileCard } from '@/components/account/ProfileCard';
import { ShoppingSection } from '@/components/account/ShoppingSection';
import { SignOutButton } from '@/components/account/SignOutButton';
import { CartButton } from '@/components/cart/CartButton';
import { LinkButton } from '@/components/common/LinkButton';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { useAccount } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/account/useSession';
import { t } from '@/i18n';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

/** Nothing here waits for the network, so the settings stay reachable offline. */
export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const { user } = useSession();
  const account = useAccount().currentData;
  const deletionScheduledAt = account?.deletionScheduledAt;

  return (
    <Screen header={<TabHeader title={t('account.title')} right={<CartButton />} />}>
      {deletionScheduledAt && <PendingDeletionNotice deletionScheduledAt={deletionScheduledAt} />}
      {user ? <ProfileCard email={user.email} displayName={account?.displayName} /> : <GuestCard />}
      {user && <ShoppingSection />}
      <PreferenceSections />
      <HelpSection />
      {user && (
        <View style={styles.sessionActions}>
          <SignOutButton />
          {!deletionScheduledAt && (
            <LinkButton
              color="error"
              label={t('deletion.action')}
              style={styles.deletionButton}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sessionActions: { gap: spacing.sm, marginTop: spacing.sm },
  deletionButton: { justifyContent: 'center' },
});
