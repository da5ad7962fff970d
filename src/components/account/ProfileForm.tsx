import { FormikProvider } from 'formik';
import { object, string } from 'yup';

import { FormikTextField } from '@/components/common/FormikTextField';
import { FormScreen } from '@/components/common/FormScreen';
import { ListRow } from '@/components/common/ListRow';
import { useUpdateAccount } from '@/hooks/account/useAccount';
import { useRetainedInput } from '@/hooks/account/useRetainedInput';
import { useExclusiveForm } from '@/hooks/common/useExclusiveForm';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import type { Account } from '@/services/api/generatedApi';
import { formatDate } from '@/utils/dates';

import { RowGroup } from './RowGroup';

/** The `maxLength` of AccountUpdate.displayName in openapi.json. */
const MAX_NAME_LENGTH = 60;

const profileSchema = object({
  displayName: string()
    .trim()
    .max(MAX_NAME_LENGTH, t('forms.tooLong', { max: MAX_NAME_LENGTH })),
});

export function ProfileForm({ account }: { account: Account }) {
  const showToast = useToast();
  const updateAccount = useUpdateAccount();

  const form = useExclusiveForm({
    initialValues: { displayName: account.displayName },
    validationSchema: profileSchema,
    async onSubmit({ displayName }, { setStatus }) {
      if (!(await updateAccount({ displayName: displayName.trim() }))) return;
      showToast({ message: t('account.profile.saved') });
      setStatus('saved');
    },
  });
  useRetainedInput(form.dirty ? form.values : null, form.setValues);

  return (
    <FormikProvider value={form}>
      <FormScreen title={t('account.profile.title')} submitLabel={t('common.save')}>
        <FormikTextField
          name="displayName"
          label={t('account.profile.nameLabel')}
          hint={t('account.profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => form.submitForm()}
        />
        <RowGroup>
          <ListRow title={t('account.profile.emailLabel')} subtitle={account.email} />
          <ListRow
            title={t('account.profile.memberSince')}
            subtitle={formatDate(account.createdAt)}
          />
        </RowGroup>
      </FormScreen>
    </FormikProvider>
  );
}
