import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { chooseOption, enterFloor, takeSnap, waitForStoredIndex } from './support/matching';
import { failRequests } from './support/network';
import { pressButton } from './support/roomPreview';

test('acceptance 6: an offline snap shows swatches and matches and uploads nothing', async ({
  page,
}) => {
  await page.goto('/');
  await waitForStoredIndex(page);
  await failRequests(page);
  const sentRequests: string[] = [];
  page.on('request', (request) => {
    const { search } = new URL(request.url());
    const hasApiQuery = request.url().startsWith(API_URL) && search !== '';
    if (request.method() !== 'GET' || hasApiQuery) sentRequests.push(request.url());
  });
  await page.goto('/snap');

  await takeSnap(page);

  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await expect(page.getByText('Closest colour match')).toBeVisible();
  expect(sentRequests).toEqual([]);
});

test('acceptance 7: a 300 × 400 cm floor gets up to 20 scored matches within 240 × 340 cm', async ({
  page,
}) => {
  // Tall enough for the list to mount every match.
  await page.setViewportSize({ width: 390, height: 5000 });
  await page.goto('/studio');
  await pressButton(page, 'Start');
  await chooseOption(page, 'Living room');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'cm');
  await enterFloor(page, '300', '400');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Low traffic');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Oriental');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Blue');

  await pressButton(page, 'Show my matches');

  const matches = page.getByRole('button', { name: 'Fit score' });
  await expect(matches).toHaveCount(20);
  for (const match of await matches.all()) {
    const label = (await match.getAttribute('aria-label'))!;
    const [, width, length] = /, (?:(\d+) × )?(\d+) cm/.exec(label)!;
    expect(Number(width ?? length)).toBeLessThanOrEqual(240);
    expect(Number(length)).toBeLessThanOrEqual(340);
    expect(label).toMatch(/Fit score (100|\d\d?) out of 100, .+ and .+\.$/);
  }
});

test('a snap’s palette becomes the Studio’s color answer', async ({ page }) => {
  await page.goto('/studio/color');
  await pressButton(page, 'Snap your room');
  await takeSnap(page);

  await pressButton(page, 'Use in Studio');

  await expect(page.getByText('Your room’s colours are ready')).toBeVisible();
});

test('a later launch revalidates the index instead of downloading it', async ({ page }) => {
  await page.goto('/');
  await waitForStoredIndex(page);
  const response = page.waitForResponse(`${API_URL}/catalog/index`);

  await page.reload();

  expect((await response).status()).toBe(304);
});
