import { ADDRESS_RULES, buildSavedAddress } from '@/testing/accountBuilders';

import { createAddressSchema, getCountryRules, toFormValues } from '../addressForm';

it.each([
  [{}, true],
  [{ postalCode: ' 97205 ' }, true],
  [{ postalCode: '9720' }, false],
  [{ region: '' }, false],
  [{ recipientName: '  ' }, false],
  [{ line1: 'x'.repeat(101) }, false],
  [{ country: 'NL', region: '', postalCode: '1012 js' }, true],
  [{ country: 'NL', region: '', postalCode: '97205' }, false],
  [{ country: 'AE', region: 'DU', postalCode: '' }, true],
])('validates %j as %s by the rules of its country', (overrides, expectedIsValid) => {
  const values = toFormValues(buildSavedAddress(overrides));

  expect(createAddressSchema(ADDRESS_RULES, values.country).isValidSync(values)).toBe(
    expectedIsValid,
  );
});

it('uses the first country for a region that the shop does not deliver to', () => {
  expect(getCountryRules(ADDRESS_RULES, 'BR').code).toBe('US');
});
