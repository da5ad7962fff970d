import { Switch } from 'react-native';

import { useTheme, withAlpha } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const inactiveTrackColor = withAlpha(colors.foregroundMuted, 0.45);
  return (
    <ListRow
      {...rowProps}
      right={
        <Switch
          // React Native 0.86 does not translate `aria-label` for a Switch.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: inactiveTrackColor, true: colors.primary }}
          ios_backgroundColor={inactiveTrackColor}
        />
      }
    />
  );
}
