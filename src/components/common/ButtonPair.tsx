import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { spacing } from '@/theme';

import { Button } from './Button';

export const PAIRED_BUTTON_HEIGHT = 48;
export const PAIRED_BUTTON_GAP = 10;

interface PairedAction {
  label: string;
  icon: LucideIcon;
  variant: 'primary' | 'secondary';
  onPress: () => void;
}

/** Two buttons of equal width, which stack when text is large. */
export function ButtonPair({ actions }: { actions: [PairedAction, PairedAction] }) {
  const isStacked = useIsLargeText();
  const hasIcons = !useIsNarrowWindow() || isStacked;
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      {actions.map(({ icon, ...action }) => (
        <Button
          key={action.label}
          {...action}
          compact
          icon={hasIcons ? icon : undefined}
          style={[styles.button, !isStacked && styles.rowButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: PAIRED_BUTTON_GAP },
  row: { flexDirection: 'row' },
  button: { minHeight: PAIRED_BUTTON_HEIGHT, paddingHorizontal: spacing.sm },
  rowButton: { flex: 1 },
});
