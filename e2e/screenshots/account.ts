import type { Page } from '@playwright/test';

import type { Account, DeletionSummary } from '../../src/services/api/generatedApi';
import { expireSessionOnSave, fillAddressForm, submitAddressForm } from '../support/addresses';
import { failRequests, modifyResponses, stallRequests } from '../support/network';
import { setPreviewOverrides } from '../support/preview';
import type { ScreenState } from '../support/screenState';
import { createUniqueEmail, signIn } from '../support/signIn';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();
const waitForText = (page: Page, text: string) => page.getByText(text).last().waitFor();

async function openPage(page: Page, path: string, text: string): Promise<void> {
  await page.goto(path);
  await waitForText(page, text);
}

async function openPrivatePage(page: Page, path: string, text: string): Promise<void> {
  await signIn(page);
  await openPage(page, path, text);
}

async function openLoadingPage(page: Page, path: string, requestPath: string): Promise<void> {
  await signIn(page);
  await stallRequests(page, requestPath);
  await page.goto(path);
  await page.getByLabel('Loading').last().waitFor();
}

async function openSavedAddress(page: Page): Promise<void> {
  await openPrivatePage(page, '/addresses', 'No addresses');
  await pressButton(page, 'Add an address');
  await submitAddressForm(page);
}

async function expireAddressForm(page: Page): Promise<void> {
  await openPrivatePage(page, '/addresses/edit', 'Full name');
  await fillAddressForm(page);
  await expireSessionOnSave(page);
}

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

async function openCodeStep(page: Page): Promise<void> {
  await submitEmail(page, createUniqueEmail());
  await waitForText(page, 'Check your email');
}

async function requestDeletion(page: Page): Promise<string> {
  const email = await signIn(page);
  await page.goto('/account/deletion');
  await pressButton(page, 'Request Data Deletion');
  await pressButton(page, 'Delete my account');
  await waitForText(page, 'Deletion is scheduled');
  return email;
}

export const states: ScreenState[] = [
  { name: 'guest', open: (page) => openPage(page, '/account', 'Follow your rug') },
  {
    name: 'signed-in',
    async open(page) {
      await openPrivatePage(page, '/account', 'Add your name');
      await pressButton(page, /^Edit profile/);
      await page.getByRole('textbox', { name: 'Name' }).fill('Test Customer');
      await pressButton(page, 'Save');
      await page.getByText('Profile saved').waitFor({ state: 'visible' });
      await page.getByText('Profile saved').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'signed-in-long-name',
    async open(page) {
      const displayName = 'Maximiliana-Konstantina Wolfeschlegel de la Cruz';
      await modifyResponses<Account>(page, '/account', (account) =>
        Object.assign(account, { displayName }),
      );
      await signIn(page, `maximiliana.wolfeschlegel.${createUniqueEmail()}`);
      await openPage(page, '/account', displayName);
    },
  },
  {
    name: 'signed-in-scrolled',
    async open(page) {
      await openPrivatePage(page, '/account', 'Add your name');
      await page.getByText('Request Data Deletion').evaluate((link) => link.scrollIntoView());
    },
  },
  {
    name: 'signed-in-deletion-notice',
    async open(page) {
      await signIn(page, await requestDeletion(page));
      await openPage(page, '/account', 'You asked us to delete');
    },
  },
  {
    name: 'sign-out',
    async open(page) {
      await openPrivatePage(page, '/account', 'Add your name');
      await pressButton(page, 'Sign out');
      await waitForText(page, 'Sign out?');
    },
  },
  { name: 'sign-in-email', open: (page) => openPage(page, '/sign-in', 'Sign in to Kargha') },
  {
    name: 'sign-in-email-error',
    async open(page) {
      await submitEmail(page, 'customer');
      await waitForText(page, 'Enter an email address');
    },
  },
  {
    name: 'sign-in-submitting',
    async open(page) {
      await stallRequests(page, '/auth/code');
      await submitEmail(page, createUniqueEmail());
    },
  },
  { name: 'sign-in-expired', open: expireAddressForm },
  {
    name: 'sign-in-code',
    async open(page) {
      await openCodeStep(page);
      await page.getByRole('textbox', { name: 'Six-digit code' }).fill('042');
    },
  },
  {
    name: 'sign-in-wrong-code',
    async open(page) {
      await openCodeStep(page);
      await page.getByRole('textbox', { name: 'Six-digit code' }).fill('123456');
      await waitForText(page, 'Try again');
    },
  },
  { name: 'profile', open: (page) => openPrivatePage(page, '/account/profile', 'Customer since') },
  {
    name: 'profile-loading',
    open: (page) => openLoadingPage(page, '/account/profile', '/account'),
  },
  {
    name: 'profile-error',
    async open(page) {
      await openPrivatePage(page, '/account/profile', 'Customer since');
      await page.getByRole('textbox', { name: 'Name' }).fill('Test Customer '.repeat(5));
      await pressButton(page, 'Save');
      await waitForText(page, 'Use at most');
    },
  },
  {
    name: 'notifications-loading',
    open: (page) => openLoadingPage(page, '/account/notifications', '/account'),
  },
  {
    name: 'notifications',
    open: (page) => openPrivatePage(page, '/account/notifications', 'Push notifications'),
  },
  {
    name: 'notifications-denied',
    async open(page) {
      await setPreviewOverrides(page, { pushPermissionAnswer: 'denied' });
      await openPrivatePage(page, '/account/notifications', 'Push notifications');
      await page.getByRole('switch', { name: 'Push notifications' }).click();
      await waitForText(page, 'Open Settings');
    },
  },
  { name: 'addresses-guest', open: (page) => openPage(page, '/addresses', 'Sign in to continue') },
  { name: 'addresses-empty', open: (page) => openPrivatePage(page, '/addresses', 'No addresses') },
  { name: 'addresses-loading', open: (page) => openLoadingPage(page, '/addresses', '/addresses') },
  {
    name: 'addresses-retry',
    async open(page) {
      await failRequests(page, '/addresses');
      await openPrivatePage(page, '/addresses', 'Retry');
    },
  },
  {
    name: 'addresses',
    async open(page) {
      await openSavedAddress(page);
      await pressButton(page, 'Add an address');
      await submitAddressForm(page, {
        'Full name': 'Test Customer With A Very Long Name',
        'Street address': '48 Hemlock Street',
        City: 'Cannon Beach',
        'ZIP code': '97110',
      });
      await waitForText(page, 'Make default');
    },
  },
  {
    name: 'addresses-offline',
    async open(page) {
      await openSavedAddress(page);
      // The form refetches the list once it is stale.
      await page.clock.setSystemTime(Date.now() + 3_600_000);
      await failRequests(page, '/addresses');
      await pressButton(page, /^Edit/);
      await pressButton(page, 'Back');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'addresses-removed',
    async open(page) {
      await openSavedAddress(page);
      await pressButton(page, /^Remove/);
      await waitForText(page, 'No addresses');
    },
  },
  {
    name: 'address-form-loading',
    open: (page) => openLoadingPage(page, '/addresses/edit', '/address-rules'),
  },
  {
    name: 'address-form-missing',
    open: (page) => openPrivatePage(page, '/addresses/edit?addressId=0', 'That address is gone'),
  },
  {
    name: 'address-form-submitting',
    async open(page) {
      await openPrivatePage(page, '/addresses/edit', 'Full name');
      await fillAddressForm(page);
      await page.getByText('For the courier').scrollIntoViewIfNeeded();
      await stallRequests(page, '/addresses');
      await pressButton(page, 'Save address');
    },
  },
  {
    name: 'address-form-expired',
    async open(page) {
      await expireAddressForm(page);
      await pressButton(page, 'Back');
      await waitForText(page, 'as you left it');
    },
  },
  { name: 'address-form', open: (page) => openPrivatePage(page, '/addresses/edit', 'Full name') },
  {
    name: 'address-form-errors',
    async open(page) {
      await openPrivatePage(page, '/addresses/edit', 'Full name');
      await pressButton(page, 'Save address');
      await waitForText(page, 'Enter the city');
    },
  },
  {
    name: 'address-form-country',
    async open(page) {
      await openPrivatePage(page, '/addresses/edit', 'Full name');
      await pressButton(page, /^Country/);
      await waitForText(page, 'Australia');
    },
  },
  {
    name: 'address-form-discard',
    async open(page) {
      await openPrivatePage(page, '/addresses', 'No addresses');
      await pressButton(page, 'Add an address');
      await page.getByRole('textbox', { name: 'Full name' }).fill('Test Customer');
      await pressButton(page, 'Back');
      await waitForText(page, 'Discard your changes?');
    },
  },
  {
    name: 'shipping-loading',
    async open(page) {
      await stallRequests(page, '/shop');
      await openPage(page, '/help/shipping', 'Shipping and returns');
    },
  },
  { name: 'shipping', open: (page) => openPage(page, '/help/shipping', 'Time on the way') },
  { name: 'privacy', open: (page) => openPage(page, '/help/privacy', 'Your room stays yours') },
  {
    name: 'contact-loading',
    async open(page) {
      await stallRequests(page, '/shop');
      await openPage(page, '/help/contact', 'We’re glad to help');
    },
  },
  { name: 'contact', open: (page) => openPage(page, '/help/contact', 'Write to us') },
  { name: 'deletion', open: (page) => openPrivatePage(page, '/account/deletion', 'What we keep') },
  {
    name: 'deletion-loading',
    open: (page) => openLoadingPage(page, '/account/deletion', '/account/deletion'),
  },
  {
    name: 'deletion-open-orders',
    async open(page) {
      await modifyResponses<DeletionSummary>(page, '/account/deletion', (summary) =>
        Object.assign(summary, { undeliveredOrderCount: 2 }),
      );
      await openPrivatePage(page, '/account/deletion', 'You have 2 orders');
    },
  },
  {
    name: 'deletion-confirmation',
    async open(page) {
      await openPrivatePage(page, '/account/deletion', 'What we keep');
      await pressButton(page, 'Request Data Deletion');
      await waitForText(page, 'Delete your account?');
    },
  },
  { name: 'deletion-scheduled', open: requestDeletion },
  {
    name: 'deletion-pending',
    async open(page) {
      await signIn(page, await requestDeletion(page));
      await waitForText(page, 'Keep your account?');
    },
  },
];
