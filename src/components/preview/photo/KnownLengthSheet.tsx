import { FormikProvider, useFormik } from 'formik';
import { number, object } from 'yup';

import { Button } from '@/components/common/Button';
import { FormikTextField } from '@/components/common/FormikTextField';
import { Sheet } from '@/components/common/Sheet';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import { CM_PER_INCH, type UnitSystem } from '@/utils/sizes';

const INPUT_UNITS = {
  metric: { cmPerUnit: 1, minimum: 20, maximum: 1000 },
  imperial: { cmPerUnit: CM_PER_INCH, minimum: 8, maximum: 400 },
};

function createLengthSchema(unitSystem: UnitSystem) {
  const { minimum, maximum } = INPUT_UNITS[unitSystem];
  const message = t('preview.photo.knownLength.invalid', { minimum, maximum });
  return object({
    knownLength: number()
      // The decimal keypad has only a comma in many locales.
      .transform((_value, text) => Number(String(text).replace(',', '.')))
      .typeError(message)
      .required(message)
      .min(minimum, message)
      .max(maximum, message),
  });
}

interface KnownLengthSheetProps {
  visible: boolean;
  onSubmit(lengthCm: number): void;
  onClose(): void;
}

export function KnownLengthSheet({ visible, onSubmit, onClose }: KnownLengthSheetProps) {
  const unitSystem = useUnitSystem();
  const schema = createLengthSchema(unitSystem);
  const form = useFormik({
    initialValues: { knownLength: '' },
    validationSchema: schema,
    onSubmit: async (values) =>
      onSubmit(schema.cast(values).knownLength * INPUT_UNITS[unitSystem].cmPerUnit),
  });

  return (
    <Sheet
      visible={visible}
      title={t('preview.photo.knownLength.title')}
      onClose={onClose}
      footer={<Button label={t('preview.photo.knownLength.apply')} onPress={form.submitForm} />}
    >
      <FormikProvider value={form}>
        <FormikTextField
          name="knownLength"
          label={t(`preview.photo.knownLength.label.${unitSystem}`)}
          hint={t(`preview.photo.knownLength.hint.${unitSystem}`)}
          inputMode="decimal"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
    </Sheet>
  );
}
