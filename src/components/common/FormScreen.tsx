import { useFormikContext } from 'formik';
import { useEffect, type PropsWithChildren } from 'react';

import { useGoBack } from '@/hooks/common/useGoBack';

import { Button } from './Button';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
}

/** The page of the enclosing Formik form. It closes when the form's status becomes "saved". */
export function FormScreen({ title, submitLabel, children }: FormScreenProps) {
  const goBack = useGoBack();
  const { dirty, status, isSubmitting, submitForm } = useFormikContext();
  const isSaved = status === 'saved';

  // Closing in an effect lets the dialog stop guarding first.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  return (
    <Screen
      header={<StackHeader title={title} />}
      bottomBar={
        <Button label={submitLabel} loading={isSubmitting || isSaved} onPress={submitForm} />
      }
    >
      {children}
      <DiscardChangesDialog hasUnsavedChanges={dirty && !isSaved} />
    </Screen>
  );
}
