import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { WishlistToggle } from '@/components/wishlist/WishlistToggle';
import { useShareRug } from '@/hooks/catalog/useShareRug';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';
import { sizes, spacing } from '@/theme';

/** The heart and Share, stacked over the gallery below the header's cart button. */
export function GalleryActions({ rug, variantId }: { rug: RugDetail; variantId: string }) {
  const { top } = useScreenInsets();
  const shareRug = useShareRug();
  return (
    <View style={[styles.column, { top: top + sizes.header + spacing.xs }]}>
      <WishlistToggle rug={rug} variantId={variantId} variant="overlay" />
      <IconButton
        icon={Share}
        variant="glass"
        label={t('product.share')}
        onPress={() => shareRug(rug)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.md, gap: spacing.sm },
});
