import { SegmentedControl } from '@/components/common/SegmentedControl';
import { usePreferences } from '@/hooks/account/usePreferences';
import { t } from '@/i18n';

import { AccountSection } from './AccountSection';

const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferenceSections() {
  const { theme, unitSystem, setTheme, setUnitSystem } = usePreferences();
  return (
    <>
      <AccountSection title={t('account.sections.units')}>
        <SegmentedControl
          label={t('account.sections.units')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`account.units.${value}`) }))}
          value={unitSystem}
          onChange={setUnitSystem}
        />
      </AccountSection>
      <AccountSection title={t('account.sections.theme')}>
        <SegmentedControl
          label={t('account.sections.theme')}
          options={THEMES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </AccountSection>
    </>
  );
}
