import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import { createStyles, radii, sizes, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface SelectFieldProps {
  label: string;
  options: readonly { code: string; name: string }[];
  /** The `code` of the selected option. */
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** A field whose value is chosen from a searchable sheet. */
export function SelectField(props: SelectFieldProps) {
  const { label, options, value, error, onChange } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedName = options.find(({ code }) => code === value)?.name;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="foregroundMuted">
        {label}
      </Text>
      <PressableScale
        aria-label={`${label}, ${selectedName ?? t('forms.choose')}`}
        style={[styles.button, error ? styles.invalidButton : null]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text color={selectedName ? 'foreground' : 'foregroundMuted'} style={styles.name}>
          {selectedName ?? t('forms.choose')}
        </Text>
        <Icon icon={ChevronDown} size={18} color="foregroundMuted" />
      </PressableScale>
      {error ? <FieldError message={error} /> : null}
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <OptionList
          {...props}
          onChange={(code) => {
            setIsOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </View>
  );
}

function OptionList({ label, options, value, onChange }: SelectFieldProps) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(
    ({ code, name }) =>
      name.toLowerCase().includes(searchText) || code.toLowerCase() === searchText,
  );

  return (
    <>
      <TextField
        label={t('forms.search')}
        placeholder={t('forms.searchPlaceholder')}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {matches.map(({ code, name }) => (
          <PressableScale
            key={code}
            role="radio"
            aria-checked={code === value}
            style={styles.option}
            onPress={() => onChange(code)}
          >
            <Text variant={code === value ? 'bodyStrong' : 'body'} style={styles.name}>
              {name}
            </Text>
            {code === value && <Icon icon={Check} color="primary" />}
          </PressableScale>
        ))}
        {matches.length === 0 && (
          <Text color="foregroundMuted">{t('forms.noOptions', { query })}</Text>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidButton: { borderColor: colors.error },
  name: { flex: 1, fontSize: 16 },
  // The sheet must not collapse under the keyboard as the matches narrow.
  options: { minHeight: 6 * sizes.button },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
