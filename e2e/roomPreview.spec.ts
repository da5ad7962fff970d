import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { chooseRoomPhoto, fetchRug, openRoomPreview, pressButton } from './support/roomPreview';

test('changes rug and size in Room Preview and adds that variant to the cart', async ({ page }) => {
  const rugId = await openRoomPreview(page);
  const similarRugs = await (await page.request.get(`${API_URL}/rugs/${rugId}/similar`)).json();
  const nextRug = await fetchRug(page, similarRugs.items[0].id);
  await pressButton(page, 'Start camera');
  await pressButton(page, 'Place rug');

  await pressButton(page, /^Change rug/);
  await page.getByRole('dialog').getByRole('button', { name: nextRug.name }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const largestSize = page.getByRole('radiogroup', { name: 'Size' }).getByRole('radio').last();
  await largestSize.click();
  const sizeLabel = await largestSize.innerText();
  await expect(page.getByText(`True size · ${sizeLabel}`)).toBeVisible();
  await pressButton(page, 'Add to Cart');
  await page.getByText('View cart').click();

  await expect(page).toHaveURL(/\/cart$/);
  await expect(page.getByText(nextRug.name, { exact: true })).toBeVisible();
  await expect(page.getByText(sizeLabel).filter({ visible: true }).first()).toBeVisible();
});

test('acceptance 5: a denied camera explains itself and starts after Settings', async ({
  page,
}) => {
  await openRoomPreview(page, { cameraPermission: 'denied' });
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await pressButton(page, 'Open Settings');

  await expect(page.getByRole('button', { name: 'Start camera' })).toBeVisible();
});

test('a rug dragged up a photo is drawn smaller', async ({ page }) => {
  await openRoomPreview(page, { ar: 'unsupported' });
  await chooseRoomPhoto(page);
  const getRugWidth = async () => (await page.getByTestId('perspective-rug').boundingBox())!.width;
  const initialWidth = await getRugWidth();

  await page.mouse.move(195, 420);
  await page.mouse.down();
  await page.mouse.move(195, 320, { steps: 10 });
  await page.mouse.up();

  await expect.poll(getRugWidth).toBeLessThan(initialWidth * 0.8);
});

test('a sample room can be saved to the gallery', async ({ page }) => {
  await openRoomPreview(page, { cameraPermission: 'denied' });
  await pressButton(page, 'See it in a sample room');

  await pressButton(page, 'Save a picture');

  await expect(page.getByText('Saved to your gallery')).toBeVisible();
});
