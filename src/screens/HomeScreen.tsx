import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { t } from '@/i18n';

export function HomeScreen() {
  return <Screen header={<TabHeader title={t('common.appName')} />} />;
}
