import { View } from 'react-native';
import Svg, { G, Image, Rect } from 'react-native-svg';

import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import type { RugDetail } from '@/services/api/generatedApi';
import { createStyles, radii, useTheme } from '@/theme';
import { buildFloorPlan } from '@/utils/floorPlan';
import type { Arrangement } from '@/utils/sizeGuide';
import type { Size } from '@/utils/sizes';

const ASPECT_RATIO = 1.35;
/** Leaves room for the verdict on the first screen of a small phone. */
const NARROW_ASPECT_RATIO = 1.7;

interface FloorPlanDrawingProps {
  rug: RugDetail;
  size: Size;
  arrangement: Arrangement;
  label: string;
}

/** One SVG unit is one centimeter, so the rug and the furniture share a scale. */
export function FloorPlanDrawing({ rug, size, arrangement, label }: FloorPlanDrawingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const aspectRatio = useIsNarrowWindow() ? NARROW_ASPECT_RATIO : ASPECT_RATIO;
  const { rug: rugRectangle, furniture, bounds } = buildFloorPlan(size, arrangement);
  const centerX = rugRectangle.x + rugRectangle.width / 2;
  const centerY = rugRectangle.y + rugRectangle.height / 2;
  // The texture's length runs along its height.
  const rotationDegrees = rugRectangle.width > rugRectangle.height ? 90 : 0;
  const rugTransform = `translate(${centerX} ${centerY}) rotate(${rotationDegrees})`;
  const rugCornerRadius = rug.shape === 'round' ? size.widthCm / 2 : 0;
  const textureRectangle = {
    x: -size.widthCm / 2,
    y: -size.lengthCm / 2,
    width: size.widthCm,
    height: size.lengthCm,
  };

  return (
    <View accessible role="img" aria-label={label} style={[styles.floor, { aspectRatio }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      >
        <G transform={rugTransform}>
          <Rect
            {...textureRectangle}
            rx={rugCornerRadius}
            fill={rug.colors[0]?.hex ?? colors.primary}
          />
          <Image {...textureRectangle} href={rug.textureUrl} preserveAspectRatio="none" />
        </G>
        <G fill={colors.surfaceRaised} stroke={colors.foregroundMuted} strokeWidth={1.6}>
          {furniture.map(({ cornerRadius, ...rectangle }, index) => (
            <Rect key={index} {...rectangle} rx={cornerRadius} />
          ))}
        </G>
        {/* The outline shows where furniture hides the rug. */}
        <Rect
          {...textureRectangle}
          transform={rugTransform}
          rx={rugCornerRadius}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.6}
          strokeDasharray="5 5"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  floor: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
