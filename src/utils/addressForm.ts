/** The address form's values and validation, built from the rules that the server applies. */

import { object, string } from 'yup';

import { t } from '@/i18n';
import type {
  AddressInput,
  AddressRules,
  CountryRules,
  SavedAddress,
} from '@/services/api/generatedApi';

export type AddressFieldValues = Required<AddressInput> & { line2: string };

/** Falls back to the first country, which is the shop's main market. */
export function getCountryRules(rules: AddressRules, countryCode: string | null): CountryRules {
  return rules.countries.find(({ code }) => code === countryCode) ?? rules.countries[0];
}

export function createEmptyValues(country: CountryRules): AddressFieldValues {
  return {
    country: country.code,
    recipientName: '',
    line1: '',
    line2: '',
    city: '',
    region: '',
    postalCode: '',
    phone: '',
    isDefault: false,
  };
}

export function toFormValues({ id: _id, ...address }: SavedAddress): AddressFieldValues {
  return { ...address, line2: address.line2 ?? '' };
}

export function createAddressSchema(rules: AddressRules, countryCode: string) {
  const { regions, postalCodePattern, postalCodeExample } = getCountryRules(rules, countryCode);
  const text = string()
    .trim()
    .max(rules.maxTextLength, t('forms.tooLong', { max: rules.maxTextLength }));
  const postalCodeError = t('addresses.errors.postalCode', { example: postalCodeExample });

  return object({
    recipientName: text.required(t('addresses.errors.recipientName')),
    line1: text.required(t('addresses.errors.line1')),
    line2: text,
    city: text.required(t('addresses.errors.city')),
    region: regions.length > 0 ? text.required(t('addresses.errors.region')) : string(),
    postalCode: postalCodePattern
      ? text.required(postalCodeError).matches(new RegExp(postalCodePattern, 'i'), postalCodeError)
      : string(),
    // Only the server has each country's numbering plan.
    phone: text.required(t('addresses.errors.phone')),
  });
}
