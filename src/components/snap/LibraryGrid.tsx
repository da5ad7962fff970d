import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { EmptyView } from '@/components/common/EmptyView';
import { PressableScale } from '@/components/common/PressableScale';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { useIsAppActive } from '@/hooks/common/useIsAppActive';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useLibraryPhotos } from '@/hooks/snap/useLibraryPhotos';
import { t } from '@/i18n';

const COLUMN_COUNT = 3;
const SKELETON_CELL_COUNT = 12;

interface LibraryGridProps {
  onSelect(uri: string): void;
  onOpenSettings(): void;
  onClose(): void;
}

function LibraryPhotos({ onSelect, onOpenSettings }: LibraryGridProps) {
  const { uris, loadNextPage } = useLibraryPhotos();
  const { bottom } = useScreenInsets();
  const isAppActive = useIsAppActive();

  if (!uris) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <Skeleton key={index} width="33%" radius={0} style={styles.cell} />
        ))}
      </SkeletonGroup>
    );
  }
  if (uris.length === 0) {
    return (
      <Screen>
        <EmptyView
          illustration="yarn"
          title={t('snap.library.emptyTitle')}
          message={t('snap.library.emptyMessage')}
          actionLabel={t('snap.chooser.openSettings')}
          onActionPress={onOpenSettings}
        />
      </Screen>
    );
  }
  return (
    <FlashList
      data={uris}
      numColumns={COLUMN_COUNT}
      keyExtractor={(uri) => uri}
      onEndReached={loadNextPage}
      contentContainerStyle={{ paddingBottom: bottom }}
      renderItem={({ item: uri, index }) => (
        <PressableScale
          aria-label={t('snap.library.photo', { position: index + 1 })}
          onPress={() => onSelect(uri)}
          style={styles.cell}
        >
          {isAppActive && (
            // expo-image caches on disk by default.
            <Image
              accessibilityLabel=""
              source={uri}
              cachePolicy="none"
              recyclingKey={uri}
              style={styles.thumbnail}
            />
          )}
        </PressableScale>
      )}
    />
  );
}

export function LibraryGrid(props: LibraryGridProps) {
  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={t('snap.library.title')} onBack={props.onClose} />}
    >
      <LibraryPhotos {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  cell: { aspectRatio: 1, padding: 1 },
  thumbnail: { flex: 1 },
});
