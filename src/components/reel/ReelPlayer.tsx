import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { WishlistToggle } from '@/components/wishlist/WishlistToggle';
import type { ReelContent } from '@/hooks/catalog/useReel';
import { useShareRug } from '@/hooks/catalog/useShareRug';
import { useIsScreenVisible } from '@/hooks/common/useIsScreenVisible';
import { t } from '@/i18n';
import { useTheme } from '@/theme';

import { ReelCaption } from './ReelCaption';
import { ReelControls } from './ReelControls';
import { ReelMedia } from './ReelMedia';
import { ReelOverlay } from './ReelOverlay';
import { ReelPager, type ReelPagerHandle } from './ReelPager';
import { ReelProgress } from './ReelProgress';

interface ReelPlayerProps extends ReelContent {
  onViewRug: (variantId?: string) => void;
}

export function ReelPlayer({ rug, items, onViewRug }: ReelPlayerProps) {
  const { colors } = useTheme();
  const shareRug = useShareRug();
  const isVisible = useIsScreenVisible();
  const pagerRef = useRef<ReelPagerHandle>(null);
  const activeProgress = useSharedValue(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isMuted, setIsMuted] = useState(true);
  const [failedItemIds, setFailedItemIds] = useState<string[]>([]);
  const [attemptCount, setAttemptCount] = useState(0);

  // A refetch can shorten the list.
  const activeIndex = Math.min(scrolledIndex, items.length - 1);
  const activeItem = items[activeIndex];
  if (!activeItem) return null;
  const variantId = activeItem.variantId ?? undefined;

  function reloadMedia() {
    setFailedItemIds([]);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <>
      <ReelPager
        ref={pagerRef}
        items={items}
        activeIndex={activeIndex}
        onActiveIndexChange={setScrolledIndex}
        onPress={() => setIsPaused(!isPaused)}
        renderItem={(item, index) => (
          <ReelMedia
            key={attemptCount}
            item={item}
            placeholder={rug.imagePlaceholder}
            isActive={index === activeIndex}
            isPlaying={isVisible && !isPaused}
            isMuted={isMuted}
            activeProgress={activeProgress}
            onError={() => setFailedItemIds((ids) => [...ids, item.id])}
          />
        )}
      />
      <ReelOverlay
        controls={
          <ReelControls
            isPaused={isPaused}
            isMuted={isMuted}
            activeIndex={activeIndex}
            itemCount={items.length}
            onTogglePaused={() => setIsPaused(!isPaused)}
            onToggleMuted={() => setIsMuted(!isMuted)}
            onSelectIndex={(index) => pagerRef.current?.scrollToIndex(index)}
          />
        }
        actions={
          <>
            <WishlistToggle rug={rug} variantId={variantId} variant="overlay" />
            <IconButton
              icon={Share}
              label={t('reel.share')}
              variant="glass"
              onPress={() => shareRug(rug)}
            />
          </>
        }
      >
        {failedItemIds.includes(activeItem.id) && (
          <Notice
            tone="warning"
            message={t('reel.clipFailed')}
            actionLabel={t('common.retry')}
            onActionPress={reloadMedia}
            style={{ backgroundColor: colors.surface }}
          />
        )}
        <ReelCaption
          rug={rug}
          item={activeItem}
          index={activeIndex}
          itemCount={items.length}
          onViewRug={() => onViewRug(variantId)}
        />
        <ReelProgress progress={activeProgress} />
      </ReelOverlay>
    </>
  );
}
