import { View } from 'react-native';

import type { RoomType } from '@/services/api/generatedApi';
import { createStyles, radii, spacing } from '@/theme';

import { ColorStripes } from './ColorStripes';
import { RoomDrawing } from './RoomDrawing';

interface RoomIllustrationProps {
  roomType: RoomType;
  palette?: string[];
}

/** A drawn room, above its colors if it has any. */
export function RoomIllustration({ roomType, palette }: RoomIllustrationProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.drawing}>
        <RoomDrawing roomType={roomType} />
      </View>
      {palette && <ColorStripes colors={palette} style={styles.palette} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.imageBackground },
  drawing: { aspectRatio: 1.75, padding: spacing.sm },
  palette: { height: spacing.xxl },
}));
