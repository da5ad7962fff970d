import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

interface FormikTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  name: string;
}

/** A text field bound to the enclosing Formik form. Its error shows once it has been touched. */
export function FormikTextField({ name, onBlur, ...props }: FormikTextFieldProps) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={(event) => {
        void setTouched(true);
        onBlur?.(event);
      }}
    />
  );
}
