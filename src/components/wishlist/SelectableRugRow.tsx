import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { RUG_ROW_GAP, useRugRowImageWidth } from '@/components/cart/rugRowLayout';
import { RugImage } from '@/components/catalog/RugImage';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import { createStyles, radii } from '@/theme';
import type { StoredSavedRug } from '@/utils/savedRugs';

import { SavedRugDetails } from './SavedRugDetails';

const CHECKBOX_SIZE = 26;

interface SelectableRugRowProps {
  savedRug: StoredSavedRug;
  isSelected: boolean;
  onToggle: (rugId: string) => void;
}

export function SelectableRugRow({ savedRug, isSelected, onToggle }: SelectableRugRowProps) {
  const styles = useStyles();
  const imageWidth = useRugRowImageWidth();
  const { rug } = savedRug;
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isSelected}
      disabled={savedRug.isRetired}
      onPress={() => onToggle(rug.id)}
      style={styles.row}
    >
      <RugImage rug={rug} style={{ width: imageWidth }} />
      <View style={styles.details}>
        <Text variant="heading">{rug.name}</Text>
        <SavedRugDetails savedRug={savedRug} />
      </View>
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: RUG_ROW_GAP },
  details: { flex: 1, alignSelf: 'flex-start' },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.foregroundMuted,
  },
  selectedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
