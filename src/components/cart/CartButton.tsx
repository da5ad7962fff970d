import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { IconButton, type IconButtonProps } from '@/components/common/IconButton';
import { useCartItemCount } from '@/hooks/cart/useCart';
import { t } from '@/i18n';

interface CartButtonProps extends Pick<IconButtonProps, 'style'> {
  /** Use `overlay` over a picture. */
  variant?: 'plain' | 'overlay';
}

export function CartButton({ variant = 'plain', style }: CartButtonProps) {
  const navigation = useNavigation();
  const itemCount = useCartItemCount();
  return (
    <IconButton
      icon={ShoppingBag}
      label={itemCount > 0 ? t('cart.button', { count: itemCount }) : t('cart.emptyButton')}
      badgeCount={itemCount}
      variant={variant === 'overlay' ? 'glass' : 'plain'}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      style={style}
    />
  );
}
