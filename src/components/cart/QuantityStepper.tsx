import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { createStyles, radii } from '@/theme';
import { MAX_LINE_QTY } from '@/utils/cartLines';

interface QuantityStepperProps {
  name: string;
  qty: number;
  onChange: (qty: number) => void;
  onRemove: () => void;
}

export function QuantityStepper({ name, qty, onChange, onRemove }: QuantityStepperProps) {
  const styles = useStyles();
  const isLastUnit = qty === 1;
  return (
    <View style={styles.stepper}>
      <IconButton
        compact
        icon={isLastUnit ? Trash : Minus}
        label={t(isLastUnit ? 'cart.line.remove' : 'cart.line.decrease', { name })}
        onPress={isLastUnit ? onRemove : () => onChange(qty - 1)}
      />
      <Text variant="bodyStrong" align="center" style={styles.qty}>
        {qty}
      </Text>
      <IconButton
        compact
        icon={Plus}
        label={t('cart.line.increase', { name })}
        disabled={qty >= MAX_LINE_QTY}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  qty: { minWidth: 18 },
}));
