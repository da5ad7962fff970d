import { useFormik, type FormikConfig, type FormikValues } from 'formik';

import { useExclusiveAction } from './useExclusiveAction';

/** `useFormik`, whose own `submitForm` would send the values twice for a double tap. */
export function useExclusiveForm<Values extends FormikValues>(config: FormikConfig<Values>) {
  const form = useFormik(config);
  const [submitForm] = useExclusiveAction(form.submitForm);
  return { ...form, submitForm };
}
