import { useNavigation } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';

import { RugImage } from '@/components/catalog/RugImage';
import { Card } from '@/components/common/Card';
import { LinkButton } from '@/components/common/LinkButton';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { WishlistToggle } from '@/components/wishlist/WishlistToggle';
import { useOpenRug } from '@/hooks/catalog/useOpenRug';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { describeMatch, type ReasonContext } from '@/utils/fitScore/reason';
import type { Match } from '@/utils/fitScore/types';
import { formatCents } from '@/utils/money';
import { formatSize } from '@/utils/sizes';

import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreRing } from './ScoreRing';

export const MATCH_IMAGE_WIDTH = '32%';
export const WIDE_TILE_ASPECT_RATIO = 1.8;

export function MatchCard({ match, context }: { match: Match; context: ReasonContext }) {
  const navigation = useNavigation();
  const openRug = useOpenRug();
  const isLargeText = useIsLargeText();
  const { rug, variant, score, points } = match;
  const size = formatSize(variant, context.unitSystem, rug.shape);
  const price = formatCents(variant.priceCents);
  const reason = describeMatch(match, context);
  const label = [rug.name, size, price, t('studio.matches.score', { score }), reason].join(', ');
  const openProduct = () => openRug(rug, variant.id);

  return (
    <Card testID="match-card" style={styles.card}>
      <View style={[styles.body, !isLargeText && styles.bodyRow]}>
        {/* The text beside it is the same link for screen readers. */}
        <PressableScale
          aria-hidden
          tabIndex={-1}
          onPress={openProduct}
          style={!isLargeText && styles.image}
        >
          <RugImage rug={rug} tileAspectRatio={isLargeText ? WIDE_TILE_ASPECT_RATIO : undefined} />
        </PressableScale>
        <View style={!isLargeText && styles.textColumn}>
          <PressableScale aria-label={label} onPress={openProduct} style={styles.summary}>
            <View style={styles.titleRow}>
              <View style={styles.textColumn}>
                <Text variant="heading">{rug.name}</Text>
                <Text variant="caption" color="foregroundMuted">
                  {size} · {price}
                </Text>
              </View>
              <ScoreRing score={score} />
            </View>
            <Text style={styles.reason}>{reason}</Text>
          </PressableScale>
          <View style={styles.actionRow}>
            <LinkButton
              icon={Scan}
              label={t('studio.matches.seeInRoom')}
              aria-label={t('studio.matches.seeInRoomLabel', { name: rug.name })}
              onPress={() =>
                navigation.navigate('RoomPreview', { rugId: rug.id, variantId: variant.id })
              }
            />
            <WishlistToggle rug={rug} variantId={variant.id} />
          </View>
        </View>
      </View>
      <ScoreBreakdown points={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  body: { gap: spacing.md },
  bodyRow: { flexDirection: 'row' },
  image: { width: MATCH_IMAGE_WIDTH },
  textColumn: { flex: 1 },
  summary: { flexGrow: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  actionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  reason: { fontSize: 14, lineHeight: 19 },
});
