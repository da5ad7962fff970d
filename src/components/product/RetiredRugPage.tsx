import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';

import { ProductLayout } from './ProductLayout';
import { ProductTitle } from './ProductTitle';

export function RetiredRugPage({ rug }: { rug: RugDetail }) {
  const openTab = useOpenTab();
  const browseStyle = () => openTab('Search', { categoryId: rug.categories[0]?.id });
  return (
    <ProductLayout
      rug={rug}
      bottomBar={
        <BottomBar>
          <Button label={t('product.browse')} onPress={browseStyle} />
        </BottomBar>
      }
    >
      <ProductTitle rug={rug} />
      <Notice title={t('product.retired.label')} message={t('product.retired.message')} />
    </ProductLayout>
  );
}
