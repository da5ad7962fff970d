import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';

import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import type { CategoryTile } from '@/services/api/generatedApi';
import { durationsMs, radii, spacing, ThemeProvider, themes, withAlpha } from '@/theme';
import { formatRugCount } from '@/utils/rugLabels';

export const CATEGORY_TILE_SIZE = { width: 132, height: 156 };

const { background, imageBackground } = themes.dark.colors;
const GRADIENT_COLORS = [
  withAlpha(background, 0),
  withAlpha(background, 0.68),
  withAlpha(background, 0.9),
] as const;

export function CategoryTiles({ categories }: { categories: CategoryTile[] }) {
  const openTab = useOpenTab();
  return (
    <ThemeProvider scheme="dark">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {categories.map(({ id, name, rugCount, heroImageUrl }) => (
          <PressableScale
            key={id}
            aria-label={`${name}, ${formatRugCount(rugCount)}`}
            onPress={() => openTab('Search', { categoryId: id })}
            style={styles.tile}
          >
            <Image
              accessibilityLabel=""
              source={heroImageUrl}
              contentFit="cover"
              transition={durationsMs.fast}
              style={StyleSheet.absoluteFill}
            />
            <LinearGradient
              colors={GRADIENT_COLORS}
              locations={[0.3, 0.68, 1]}
              style={StyleSheet.absoluteFill}
            />
            <Text variant="heading" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption">{formatRugCount(rugCount)}</Text>
          </PressableScale>
        ))}
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: spacing.page },
  tile: {
    minWidth: CATEGORY_TILE_SIZE.width,
    minHeight: CATEGORY_TILE_SIZE.height,
    justifyContent: 'flex-end',
    padding: 10,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: imageBackground,
  },
  name: { fontSize: 16 },
});
