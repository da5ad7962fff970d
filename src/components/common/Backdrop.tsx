import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

/** Dims the screen behind a sheet or dialog. Screen readers use the close button instead. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
