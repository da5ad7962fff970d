import { Formik, type FormikHelpers } from 'formik';
import { object, string } from 'yup';

import { FormikTextField } from '@/components/common/FormikTextField';
import { FormScreen } from '@/components/common/FormScreen';
import { ListRow } from '@/components/common/ListRow';
import { useUpdateAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { Account } from '@/services/api/generatedApi';
import { formatDate } from '@/utils/dates';

import { RowGroup } from './RowGroup';

type ProfileValues = Pick<Account, 'displayName'>;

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

  async function saveProfile(values: ProfileValues, { setStatus }: FormikHelpers<ProfileValues>) {
    if (!(await updateAccount({ displayName: values.displayName.trim() }))) return;
    showToast({ message: t('account.profile.saved') });
    setStatus('saved');
  }

  return (
    <Formik
      initialValues={{ displayName: account.displayName }}
      validationSchema={profileSchema}
      onSubmit={saveProfile}
    >
      <FormScreen title={t('account.profile.title')} submitLabel={t('common.save')}>
        <FormikTextField
          name="displayName"
          label={t('account.profile.nameLabel')}
          hint={t('account.profile.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <RowGroup>
          <ListRow title={t('account.profile.emailLabel')} subtitle={account.email} />
          <ListRow
            title={t('account.profile.memberSince')}
            subtitle={formatDate(account.createdAt)}
          />
        </RowGroup>
      </FormScreen>
    </Formik>
  );
}
