import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { createStyles, spacing } from '@/theme';
import { subtractClearance } from '@/utils/fitScore/clearance';
import { formatFloorSize } from '@/utils/floorSize';
import { formatLength, type Size } from '@/utils/sizes';

/** Drawn until both sides are valid. */
const EXAMPLE_FLOOR: Size = { widthCm: 300, lengthCm: 400 };
const SIDE_LABEL_WIDTH = 60;
const MAX_LABEL_FONT_SCALE = 1.3;

interface FloorPlanProps {
  floor: Size | null;
  clearanceCm: number;
  /** The greatest height of the drawn floor. */
  maxHeight: number;
}

/** The floor to scale, around the area that a rug may cover. */
export function FloorPlan({ floor, clearanceCm, maxHeight }: FloorPlanProps) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const [cardWidth, setCardWidth] = useState(0);
  const { widthCm, lengthCm } = floor ?? EXAMPLE_FLOOR;
  const maxWidth = Math.max(cardWidth - 2 * SIDE_LABEL_WIDTH, 0);
  const pointsPerCm = Math.min(maxWidth / widthCm, maxHeight / lengthCm);
  const usableFloor = subtractClearance({ widthCm, lengthCm }, clearanceCm);
  const hasUsableArea = Math.min(usableFloor.widthCm, usableFloor.lengthCm) > 0;

  const scaleSize = (size: Size) => ({
    width: size.widthCm * pointsPerCm,
    height: size.lengthCm * pointsPerCm,
  });
  const renderSide = (sideCm: number) => (
    <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
      {floor ? formatLength(sideCm, unitSystem) : '?'}
    </Text>
  );

  function describeFit(): string {
    if (!floor) return t('studio.floor.planEmpty');
    if (!hasUsableArea) return t('studio.floor.planTooSmall');
    return t('studio.floor.planFits', { size: formatFloorSize(usableFloor, unitSystem) });
  }

  return (
    <Card
      style={styles.card}
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
    >
      <Text
        variant="bodyStrong"
        color={floor ? 'primary' : 'foregroundMuted'}
        align="center"
        style={styles.fit}
      >
        {describeFit()}
      </Text>
      <View aria-hidden style={[styles.drawing, { minHeight: maxHeight + spacing.xl }]}>
        {renderSide(widthCm)}
        <View style={styles.floorRow}>
          <View style={[styles.floor, scaleSize({ widthCm, lengthCm })]}>
            {hasUsableArea && (
              <View style={[styles.rug, scaleSize(usableFloor), !floor && styles.example]} />
            )}
          </View>
          <View style={styles.sideLabel}>{renderSide(lengthCm)}</View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingHorizontal: 0, paddingTop: spacing.md },
  fit: { paddingHorizontal: spacing.md },
  drawing: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  floorRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIDE_LABEL_WIDTH - 1 },
  sideLabel: { width: SIDE_LABEL_WIDTH - 1, paddingLeft: spacing.sm },
  floor: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
    borderWidth: 2,
    borderColor: colors.foregroundMuted,
  },
  rug: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  example: { opacity: 0.35 },
}));
