import { FlatList, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { usePickerRugs, type PickerSource } from '@/hooks/preview/usePickerRugs';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

import { RugPickerTile, TILE_HEIGHT, TILE_WIDTH } from './RugPickerTile';

const SKELETON_TILE_COUNT = 4;

export interface RugPickerListProps {
  source: PickerSource;
  currentRugId: string;
  loadingRugId: string | null;
  onSelect(rugId: string): void;
}

export function RugPickerList({
  source,
  currentRugId,
  loadingRugId,
  onSelect,
}: RugPickerListProps) {
  const { rugs, hasFailed, retry } = usePickerRugs(source, currentRugId);

  if (hasFailed) {
    return (
      <View style={styles.message}>
        <Notice
          tone="error"
          message={t('preview.picker.loadError')}
          actionLabel={t('common.retry')}
          onActionPress={retry}
        />
      </View>
    );
  }
  if (!rugs) {
    return (
      <SkeletonGroup style={[styles.list, styles.tiles, styles.skeleton]}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Skeleton key={index} width={TILE_WIDTH} height={TILE_HEIGHT} radius={radii.md} />
        ))}
      </SkeletonGroup>
    );
  }
  if (rugs.length === 0) {
    return (
      <View style={[styles.message, styles.emptyMessage]}>
        <Illustration name="rolledRug" width={TILE_WIDTH} />
        <Text color="foregroundMuted" align="center">
          {t(`preview.picker.empty.${source}`)}
        </Text>
      </View>
    );
  }
  return (
    <FlatList
      key={source}
      horizontal
      data={rugs}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tiles}
      renderItem={({ item }) => (
        <RugPickerTile
          rug={item}
          isLoading={item.id === loadingRugId}
          disabled={loadingRugId !== null}
          onPress={() => onSelect(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Scrolls to the sheet's edges, through its padding.
  list: { marginHorizontal: -spacing.page, minHeight: TILE_HEIGHT },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.page },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  message: { justifyContent: 'center', minHeight: TILE_HEIGHT },
  emptyMessage: { alignItems: 'center', gap: spacing.md },
});
