import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { FormikTextField } from '@/components/common/FormikTextField';
import { SelectField } from '@/components/common/SelectField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { t } from '@/i18n';
import type { AddressRules } from '@/services/api/generatedApi';
import { getCountryRules, type AddressFieldValues } from '@/utils/addressForm';

// A code of digits can hold a hyphen or a space, which the numeric keypads lack.
const DIGIT_CODE_KEYBOARD = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

// This hint exists only on Android; iOS reads `textContentType`.
const CITY_AUTOFILL_HINT = Platform.OS === 'android' ? 'postal-address-locality' : undefined;

const WORDS_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function AddressFields({ rules }: { rules: AddressRules }) {
  const {
    values,
    initialValues,
    errors,
    touched,
    submitCount,
    isSubmitting,
    setValues,
    setFieldValue,
  } = useFormikContext<AddressFieldValues>();
  const recipientNameRef = useRef<TextInput>(null);
  const line1Ref = useRef<TextInput>(null);
  const line2Ref = useRef<TextInput>(null);
  const cityRef = useRef<TextInput>(null);
  const postalCodeRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const country = getCountryRules(rules, values.country);
  const hasLettersInPostalCode = /[A-Z]/.test(country.postalCodeExample);

  // Focusing scrolls the field into view, so a refused form always shows an error.
  const focusFirstInvalidField = useEffectEvent(() => {
    const fields = [
      { error: errors.recipientName, ref: recipientNameRef },
      { error: errors.line1, ref: line1Ref },
      { error: errors.line2, ref: line2Ref },
      { error: errors.city, ref: cityRef },
      // The region's button cannot take focus; it is directly below the city.
      { error: errors.region, ref: cityRef },
      { error: errors.postalCode, ref: postalCodeRef },
      { error: errors.phone, ref: phoneRef },
    ];
    fields.find(({ error }) => error)?.ref.current?.focus();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusFirstInvalidField();
  }, [submitCount, isSubmitting]);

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
        ref={recipientNameRef}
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
        autoComplete={CITY_AUTOFILL_HINT}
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
          keyboardType={hasLettersInPostalCode ? 'default' : DIGIT_CODE_KEYBOARD}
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
