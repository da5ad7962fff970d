import { useNavigation } from '@react-navigation/native';

import { EmptyView } from '@/components/common/EmptyView';
import { LinkButton } from '@/components/common/LinkButton';
import { useSession } from '@/hooks/account/useSession';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';

export function EmptyWishlist() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { isSignedIn } = useSession();
  return (
    <EmptyView
      illustration="yarn"
      title={t('wishlist.empty.title')}
      message={t('wishlist.empty.message')}
      actionLabel={t('wishlist.empty.action')}
      onActionPress={() => openTab('Search', { query: '' })}
    >
      {!isSignedIn && (
        <LinkButton
          label={t('wishlist.signIn.emptyAction')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyView>
  );
}
