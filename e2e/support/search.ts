import type { Page } from '@playwright/test';

export const getCards = (page: Page) => page.getByTestId('search-results').getByTestId('rug-card');

export async function openSearch(page: Page, query = ''): Promise<void> {
  await page.goto(`/search?query=${encodeURIComponent(query)}`);
  await page.getByText(/^[\d,]+ rugs?$/).waitFor();
}

export async function submitQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}

export async function openFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('button', { name: /^Show .*rugs?$/ }).waitFor();
}

export async function closeFilter(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Show [\d,]+ rugs?$/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseFilter(page: Page, name: string, option: RegExp): Promise<void> {
  await openFilter(page, name);
  await page.getByRole('checkbox', { name: option }).click();
  await closeFilter(page);
}

export async function scrollResultsToEnd(page: Page): Promise<void> {
  await getCards(page)
    .first()
    .evaluate((card) => {
      let element = card.parentElement;
      while (element && getComputedStyle(element).overflowY !== 'auto') {
        element = element.parentElement;
      }
      if (element) element.scrollTop = element.scrollHeight;
    });
}
