import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormikTextField } from '@/components/common/FormikTextField';
import { SelectField } from '@/components/common/SelectField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { t } from '@/i18n';
import type { AddressRules } from '@/services/api/generatedApi';
import { getCountryRules, type AddressFormValues } from '@/utils/addressForm';

const WORDS_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function AddressFields({ rules }: { rules: AddressRules }) {
  const { values, initialValues, errors, touched, setValues, setFieldValue } =
    useFormikContext<AddressFormValues>();
  const line1Ref = useRef<TextInput>(null);
  const line2Ref = useRef<TextInput>(null);
  const cityRef = useRef<TextInput>(null);
  const postalCodeRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const country = getCountryRules(rules, values.country);
  const hasLettersInPostalCode = /[A-Z]/.test(country.postalCodeExample);

  function changeCountry(countryCode: string): void {
    // Region codes repeat between countries: WA is Washington and Western Australia.
    if (countryCode !== values.country) {
      void setValues({ ...values, country: countryCode, region: '' });
    }
  }

  return (
    <>
      <SelectField
        label={t('addresses.form.country')}
        options={rules.countries}
        value={values.country}
        onChange={changeCountry}
      />
      <FormikTextField
        {...WORDS_INPUT_PROPS}
        name="recipientName"
        label={t('addresses.form.recipientName')}
        autoComplete="name"
        onSubmitEditing={() => line1Ref.current?.focus()}
      />
      <FormikTextField
        {...WORDS_INPUT_PROPS}
        ref={line1Ref}
        name="line1"
        label={t('addresses.form.line1')}
        autoComplete="address-line1"
        onSubmitEditing={() => line2Ref.current?.focus()}
      />
      <FormikTextField
        {...WORDS_INPUT_PROPS}
        ref={line2Ref}
        name="line2"
        label={t('addresses.form.line2')}
        autoComplete="address-line2"
        onSubmitEditing={() => cityRef.current?.focus()}
      />
      <FormikTextField
        {...WORDS_INPUT_PROPS}
        ref={cityRef}
        name="city"
        label={t('addresses.form.city')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        onSubmitEditing={() => (postalCodeRef.current ?? phoneRef.current)?.focus()}
      />
      {country.regions.length > 0 && (
        <SelectField
          label={t(`addresses.form.region.${country.regionType}`)}
          options={country.regions}
          value={values.region}
          error={touched.region ? errors.region : undefined}
          onChange={(region) => setFieldValue('region', region)}
        />
      )}
      {country.postalCodePattern && (
        <FormikTextField
          {...WORDS_INPUT_PROPS}
          ref={postalCodeRef}
          name="postalCode"
          label={t(`addresses.form.postalCode.${country.postalCodeType}`)}
          autoCapitalize="characters"
          autoComplete="postal-code"
          keyboardType={hasLettersInPostalCode ? 'default' : 'numbers-and-punctuation'}
          onSubmitEditing={() => phoneRef.current?.focus()}
        />
      )}
      <FormikTextField
        ref={phoneRef}
        name="phone"
        label={t('addresses.form.phone')}
        hint={t('addresses.form.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      {!initialValues.isDefault && (
        <SwitchRow
          title={t('addresses.form.isDefault')}
          value={values.isDefault}
          onValueChange={(isDefault) => setFieldValue('isDefault', isDefault)}
        />
      )}
    </>
  );
}
