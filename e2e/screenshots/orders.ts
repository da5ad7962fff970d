import { expect, type Page } from '@playwright/test';

import type { OrderDetail, OrderPage } from '../../src/services/api/generatedApi';
import { LONG_RUG_NAME } from '../support/catalog';
import { failRequests, modifyResponses, stallRequests } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { submitSignIn } from '../support/signIn';

const DEMO_CUSTOMER_EMAIL = 'customer@example.com';
const STATUS_LABELS = {
  unpaid: 'Awaiting payment',
  paid: 'Paid',
  weaving: 'On the loom',
  finishing: 'Washing and finishing',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

async function openOrders(page: Page, email?: string): Promise<void> {
  await page.goto('/orders');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, email);
}

/** Parallel workers replace each other's sign-in code, so a refusal starts over. */
async function openDemoOrders(page: Page): Promise<void> {
  await expect(() => openOrders(page, DEMO_CUSTOMER_EMAIL)).toPass();
  await page.getByRole('link', { name: /K-\d/ }).first().waitFor();
}

function selectOrder(page: Page, statusLabel: string): Promise<void> {
  return page
    .getByRole('link', { name: new RegExp(`^${statusLabel}`, 'i') })
    .first()
    .click();
}

async function openOrder(page: Page, statusLabel: string): Promise<void> {
  await openDemoOrders(page);
  await selectOrder(page, statusLabel);
  await page.getByText('Ask about this order').waitFor();
}

export const states: ScreenState[] = [
  { name: 'orders', open: openDemoOrders },
  {
    name: 'orders-long-name',
    open: async (page) => {
      await modifyResponses<OrderPage>(page, '/orders', ({ items }) => {
        items[0].items[0].rugName = LONG_RUG_NAME;
      });
      await openDemoOrders(page);
    },
  },
  {
    name: 'orders-signed-out',
    open: async (page) => {
      await page.goto('/orders');
      await page.getByRole('button', { name: 'Sign in' }).waitFor();
    },
  },
  {
    name: 'orders-empty',
    open: async (page) => {
      await openOrders(page);
      await page.getByText('No orders yet').waitFor();
    },
  },
  {
    name: 'orders-loading',
    open: async (page) => {
      await stallRequests(page, '/orders');
      await openOrders(page);
    },
  },
  {
    name: 'orders-retry',
    open: async (page) => {
      await failRequests(page, '/orders');
      await openOrders(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  ...Object.entries(STATUS_LABELS).map(([name, statusLabel]) => ({
    name: `order-${name}`,
    open: (page: Page) => openOrder(page, statusLabel),
  })),
  {
    name: 'order-totals',
    open: async (page) => {
      await openOrder(page, STATUS_LABELS.delivered);
      await page.getByRole('button', { name: /Ask about this order/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'order-under-review',
    open: async (page) => {
      await modifyResponses<OrderDetail>(page, '/orders/', (order) => {
        order.isPaymentUnderReview = true;
        order.checkoutUrl = null;
        order.items[0].rugName = LONG_RUG_NAME;
      });
      await openOrder(page, STATUS_LABELS.unpaid);
    },
  },
  {
    name: 'order-offline',
    open: async (page) => {
      await openOrder(page, STATUS_LABELS.shipped);
      await failRequests(page, '/orders/');
      // Returning to the foreground refetches the order, unless a request is already running.
      await expect(async () => {
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        await expect(page.getByText('Can’t connect')).toBeVisible({ timeout: 1_000 });
      }).toPass({ timeout: 30_000 });
    },
  },
  {
    name: 'order-retry',
    open: async (page) => {
      await openDemoOrders(page);
      await failRequests(page, '/orders/');
      await selectOrder(page, STATUS_LABELS.paid);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'order-loading',
    open: async (page) => {
      await openDemoOrders(page);
      await stallRequests(page, '/orders/');
      await selectOrder(page, STATUS_LABELS.paid);
      await page.getByRole('heading', { name: 'Order', exact: true }).waitFor();
    },
  },
];
