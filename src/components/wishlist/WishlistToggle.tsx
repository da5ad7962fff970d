import Heart from 'lucide-react-native/icons/heart';

import { IconButton, type IconButtonProps } from '@/components/common/IconButton';
import { announce } from '@/hooks/common/useAnnouncement';
import { useIsRugSaved, useWishlistActions } from '@/hooks/wishlist/useWishlist';
import { t } from '@/i18n';
import type { RugSummary } from '@/utils/rugSummary';

interface WishlistToggleProps extends Pick<IconButtonProps, 'style'> {
  rug: RugSummary;
  variantId?: string;
  /** `overlay` is for a picture; `card` is its smaller form for a tile. */
  variant?: 'card' | 'overlay' | 'plain';
}

export function WishlistToggle({ rug, variantId, variant = 'plain', style }: WishlistToggleProps) {
  const isSaved = useIsRugSaved(rug.id);
  const { saveRugs, removeRug } = useWishlistActions();
  const { name } = rug;

  function toggleSaved() {
    announce(t(isSaved ? 'wishlist.removed' : 'wishlist.saved', { name }));
    void (isSaved ? removeRug(rug.id) : saveRugs([{ rug, variantId }]));
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? 'wishlist.removeLabel' : 'wishlist.saveLabel', { name })}
      color={isSaved ? 'primary' : 'foreground'}
      filled={isSaved}
      variant={variant === 'plain' ? 'plain' : 'glass'}
      compact={variant === 'card'}
      onPress={toggleSaved}
      style={style}
    />
  );
}
