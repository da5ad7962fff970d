import { useNavigation } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { LinkButton } from '@/components/common/LinkButton';
import { useAddToCart } from '@/hooks/cart/useAddToCart';
import { t } from '@/i18n';

import type { ComparedRug } from './ComparisonFacts';

export function ComparedRugActions({ rug, variant }: ComparedRug) {
  const navigation = useNavigation();
  const addToCart = useAddToCart();
  const { name } = rug;
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('wishlist.compare.addToCart')}
        aria-label={t('wishlist.compare.addToCartLabel', { name })}
        onPress={() => addToCart(rug, variant)}
      />
      <LinkButton
        compact
        icon={Scan}
        label={t('wishlist.compare.seeInRoom')}
        aria-label={t('wishlist.compare.seeInRoomLabel', { name })}
        onPress={() => navigation.navigate('RoomPreview', { rugId: rug.id, variantId: variant.id })}
        style={styles.link}
      />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });
