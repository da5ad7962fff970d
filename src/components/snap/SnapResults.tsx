import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RugCard } from '@/components/catalog/RugCard';
import { RugGrid } from '@/components/catalog/RugGrid';
import { CachedContentBanner } from '@/components/common/CachedContentBanner';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StackHeader } from '@/components/common/StackHeader';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { useServices } from '@/hooks/common/useServices';
import { useRoomPalette } from '@/hooks/snap/useRoomPalette';
import { useCatalogIndex } from '@/hooks/studio/useCatalogIndex';
import { useColorMatches } from '@/hooks/studio/useMatches';
import { t } from '@/i18n';
import { isConnectionError } from '@/services/api/errors';
import type { RoomPhoto } from '@/services/roomPhotos';
import { spacing } from '@/theme';
import type { ColorMatch } from '@/utils/color/colorMatches';
import type { Pixels } from '@/utils/color/pixels';

import { MatchesPlaceholder } from './MatchesPlaceholder';
import { PaletteCard } from './PaletteCard';

const VERY_CLOSE_DISTANCE = 8;
const CLOSE_DISTANCE = 14;

interface SnapResultsProps {
  photo: RoomPhoto;
  onRetake(): void;
  onReadError(): void;
}

function describeCloseness({ colorDistance }: ColorMatch): string {
  if (colorDistance <= VERY_CLOSE_DISTANCE) return t('snap.matches.veryClose');
  return t(colorDistance <= CLOSE_DISTANCE ? 'snap.matches.close' : 'snap.matches.loose');
}

export function SnapResults({ photo, onRetake, onReadError }: SnapResultsProps) {
  const { PixelReader } = useServices().roomPhotos;
  const openTab = useOpenTab();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const [pixels, setPixels] = useState<Pixels | null>(null);
  const palette = useRoomPalette(pixels);
  const catalogQuery = useCatalogIndex();
  const matches = useColorMatches(catalogQuery.currentData, palette.colors);
  const closestId = matches?.[0]?.id;

  const renderCard = useCallback(
    (match: ColorMatch) => (
      <RugCard
        rug={match}
        subtitle={match.id === closestId ? t('snap.matches.closest') : describeCloseness(match)}
      />
    ),
    [closestId],
  );

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={t('snap.title')}
          right={<IconButton icon={Camera} label={t('snap.photo.retake')} onPress={onRetake} />}
        />
      }
    >
      {matches && isConnectionError(catalogQuery.error) && (
        <View style={styles.banner}>
          <CachedContentBanner retrying={catalogQuery.isFetching} onRetry={catalogQuery.refetch} />
        </View>
      )}
      <RugGrid
        rugs={matches ?? []}
        renderCard={renderCard}
        ListEmptyComponent={<MatchesPlaceholder query={catalogQuery} />}
        ListHeaderComponent={
          <>
            <PaletteCard photo={photo} palette={palette}>
              {!pixels && <PixelReader photo={photo} onRead={setPixels} onError={onReadError} />}
            </PaletteCard>
            <SectionHeading
              title={t(isNarrow || isLargeText ? 'snap.matches.shortTitle' : 'snap.matches.title')}
              actionLabel={pixels ? t('snap.matches.useInStudio') : undefined}
              onActionPress={() => openTab('Studio', { palette: palette.colors })}
              style={styles.sectionHeader}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  sectionHeader: { marginBottom: spacing.xs },
});
