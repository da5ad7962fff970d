import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { createStyles, radii, spacing, useTheme } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over six cells, so that paste, autofill and screen readers see one field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="price" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('signIn.codeLabel')}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
