import Share from 'lucide-react-native/icons/share';

import { CartButton } from '@/components/cart/CartButton';
import { IconButton } from '@/components/common/IconButton';
import { TabHeader } from '@/components/common/TabHeader';
import { useShareRugs } from '@/hooks/catalog/useShareRug';
import { useSavedRugs } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';

export function WishlistHeader() {
  const shareRugs = useShareRugs();
  const sharedRugs = useSavedRugs().flatMap(({ rug, shareUrl, isRetired }) =>
    shareUrl && !isRetired ? [{ name: rug.name, shareUrl }] : [],
  );

  return (
    <TabHeader
      title={t('wishlist.title')}
      right={
        <>
          {sharedRugs.length > 0 && (
            <IconButton
              icon={Share}
              label={t('wishlist.shareAll')}
              onPress={() => shareRugs(sharedRugs)}
            />
          )}
          <CartButton />
        </>
      }
    />
  );
}
