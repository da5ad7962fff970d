import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import { Button } from './Button';

/** Below this window width, an icon would make a label wrap. */
const MIN_WIDTH_FOR_ICONS = 360;

interface PairedAction {
  label: string;
  icon: LucideIcon;
  variant: 'primary' | 'secondary';
  onPress: () => void;
}

/** Two buttons of equal width, which stack when text is large. */
export function ButtonPair({ actions }: { actions: [PairedAction, PairedAction] }) {
  const isStacked = useIsLargeText();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS || isStacked;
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
  pair: { gap: 10 },
  row: { flexDirection: 'row' },
  button: { minHeight: 48, paddingHorizontal: spacing.sm },
  rowButton: { flex: 1 },
});
