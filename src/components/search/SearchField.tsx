import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { createStyles, fontFamilies, radii, spacing, useTheme } from '@/theme';
import { MAX_QUERY_LENGTH } from '@/utils/searchRequest';

interface SearchFieldProps extends TextInputProps {
  isEditing: boolean;
  onClear: () => void;
}

export function SearchField({ isEditing, onClear, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, isEditing && styles.editingField]}>
      <Icon icon={Search} color="foregroundMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t(isLargeText ? 'search.fieldLabel' : 'search.placeholder')}
        placeholderTextColor={colors.foregroundMuted}
        selectionColor={colors.primary}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          compact
          icon={X}
          color="foregroundMuted"
          label={t('search.clearField')}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  editingField: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    paddingVertical: spacing.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.foreground,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
}));
