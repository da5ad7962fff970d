import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { t } from '@/i18n';
import { spacing } from '@/theme';

interface ReelControlsProps {
  isPaused: boolean;
  isMuted: boolean;
  activeIndex: number;
  itemCount: number;
  onTogglePaused: () => void;
  onToggleMuted: () => void;
  onSelectIndex: (index: number) => void;
}

export function ReelControls({
  isPaused,
  isMuted,
  activeIndex,
  itemCount,
  onTogglePaused,
  onToggleMuted,
  onSelectIndex,
}: ReelControlsProps) {
  return (
    <View style={styles.controls}>
      <View style={styles.playbackRow}>
        <IconButton
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'reel.play' : 'reel.pause')}
          variant="glass"
          onPress={onTogglePaused}
        />
        <IconButton
          icon={isMuted ? VolumeX : Volume2}
          label={t(isMuted ? 'reel.unmute' : 'reel.mute')}
          variant="glass"
          onPress={onToggleMuted}
        />
      </View>
      {itemCount > 1 && (
        <View>
          <IconButton
            compact
            icon={ChevronUp}
            label={t('reel.previous')}
            variant="glass"
            disabled={activeIndex === 0}
            onPress={() => onSelectIndex(activeIndex - 1)}
          />
          <IconButton
            compact
            icon={ChevronDown}
            label={t('reel.next')}
            variant="glass"
            disabled={activeIndex === itemCount - 1}
            onPress={() => onSelectIndex(activeIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  playbackRow: { flexDirection: 'row', gap: spacing.sm },
});
