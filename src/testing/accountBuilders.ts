import type { Account, AddressRules, SavedAddress } from '@/services/api/generatedApi';
import { signedIn } from '@/store/sessionSlice';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '1',
    email: 'customer@example.com',
    displayName: 'Test Customer',
    orderPushEnabled: true,
    orderEmailEnabled: true,
    createdAt: '2026-03-01T12:00:00Z',
    deletionRequestedAt: null,
    deletionScheduledAt: null,
    ...overrides,
  };
}

export function buildSignInAction(token = 'token-1') {
  return signedIn({ token, user: buildAccount() });
}

export function buildSavedAddress(overrides: Partial<SavedAddress> = {}): SavedAddress {
  return {
    id: '1',
    recipientName: 'Test Customer',
    phone: '+15035550142',
    line1: '1221 SW Salmon St',
    line2: null,
    city: 'Portland',
    region: 'OR',
    postalCode: '97205',
    country: 'US',
    isDefault: true,
    ...overrides,
  };
}

export const ADDRESS_RULES: AddressRules = {
  maxTextLength: 100,
  maxAddressCount: 2,
  countries: [
    {
      code: 'US',
      name: 'United States',
      regionType: 'state',
      regions: [
        { code: 'OR', name: 'Oregon' },
        { code: 'WA', name: 'Washington' },
      ],
      postalCodeType: 'zip',
      postalCodePattern: '^(?:\\d{5})$',
      postalCodeExample: '95014',
    },
    {
      code: 'NL',
      name: 'Netherlands',
      regionType: 'province',
      regions: [],
      postalCodeType: 'postal',
      postalCodePattern: '^(?:\\d{4} ?[A-Z]{2})$',
      postalCodeExample: '1234 AB',
    },
    {
      code: 'AE',
      name: 'United Arab Emirates',
      regionType: 'emirate',
      regions: [{ code: 'DU', name: 'Dubai' }],
      postalCodeType: 'postal',
      postalCodePattern: null,
      postalCodeExample: '',
    },
  ],
};
