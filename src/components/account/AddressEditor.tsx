import { FormikProvider } from 'formik';

import { FormScreen } from '@/components/common/FormScreen';
import { useAddressForm } from '@/hooks/account/useAddressForm';
import { t } from '@/i18n';
import type { AddressRules, SavedAddress } from '@/services/api/generatedApi';

import { AddressFields } from './AddressFields';

interface AddressEditorProps {
  title: string;
  rules: AddressRules;
  address?: SavedAddress;
  isFirstAddress: boolean;
}

export function AddressEditor({ title, rules, address, isFirstAddress }: AddressEditorProps) {
  const form = useAddressForm({ rules, address, isFirstAddress });
  return (
    <FormikProvider value={form}>
      <FormScreen title={title} submitLabel={t('addresses.form.submit')}>
        <AddressFields rules={rules} />
      </FormScreen>
    </FormikProvider>
  );
}
