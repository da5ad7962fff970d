import { screen } from '@testing-library/react-native';

import { writeCatalogIndex } from '@/services/catalogIndexStorage';
import { unitSystemChanged } from '@/store/preferencesSlice';
import { selectStudioDraft, studioAnswered, type StudioDraft } from '@/store/studioSlice';
import { selectSavedRugs } from '@/store/wishlistSlice';
import { pressButton } from '@/testing/interactions';
import { buildCatalogIndex, buildIndexRugs, RED } from '@/testing/matchingBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { StudioScreen } from '../StudioScreen';

const INDEX = buildCatalogIndex(buildIndexRugs(2));
const ANSWERS: StudioDraft = {
  roomType: 'living_room',
  floorWidthCm: 300,
  floorLengthCm: 400,
  traffic: 'low',
  style: 'oriental',
  color: 'blue',
};

function renderStudio(draft: StudioDraft = ANSWERS, params?: { palette: string[] }) {
  const actions = [unitSystemChanged('metric'), studioAnswered(draft)];
  return renderScreen('Studio', StudioScreen, { actions, params });
}

beforeEach(() => {
  mockApi.onGet('/catalog/index').reply(200, INDEX);
});

it('starts at the first question', async () => {
  const { navigationRef } = await renderStudio({});

  await pressButton('Start');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ question: 'room' });
});

it('shows the breakdown of each score', async () => {
  await renderStudio();

  expect(await screen.findAllByText('Size 22/25')).toHaveLength(2);
});

it.each([
  ['Product', /^Rug 1, 240 × 300 cm, \$1,090, Fit score \d+/],
  ['RoomPreview', 'See Rug 1 in your room'],
])('opens %s on the matched size', async (name, buttonName) => {
  const { navigationRef } = await renderStudio();

  await pressButton(buttonName);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name,
    params: { rugId: '1', variantId: '13' },
  });
});

it.each([
  [/^Save Rug 2/, ['23']],
  ['Save all', ['13', '23']],
])('saves the matched sizes with %s', async (buttonName, expectedVariantIds) => {
  const { store } = await renderStudio();

  await pressButton(buttonName);

  const variantIds = selectSavedRugs(store.getState()).map(({ variantId }) => variantId);
  expect(variantIds.sort()).toEqual(expectedVariantIds);
});

it('reopens one question from its chip', async () => {
  const { navigationRef } = await renderStudio();
  await screen.findByText('Rug 1');

  await pressButton('Low traffic, change');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({ question: 'traffic', isEditing: true });
});

it('names the smallest floor when nothing fits', async () => {
  await renderStudio({ ...ANSWERS, floorWidthCm: 100 });

  expect(await screen.findByText(/needs a floor of 120 × 150 cm/)).toBeOnTheScreen();
});

it('downloads an empty index again on request', async () => {
  mockApi.onGet('/catalog/index').reply(200, buildCatalogIndex([]));
  await renderStudio();
  await screen.findByText('No rugs to match yet');
  mockApi.onGet('/catalog/index').reply(200, INDEX);

  await pressButton('Check again');

  expect(await screen.findByText('Rug 1')).toBeOnTheScreen();
});

it('matches offline against the stored index', async () => {
  await writeCatalogIndex({ index: INDEX, etag: null });
  mockApi.onGet('/catalog/index').networkError();

  await renderStudio();

  expect(await screen.findByText('Rug 1')).toBeOnTheScreen();
});

it('offers Retry when there is no index', async () => {
  mockApi.onGet('/catalog/index').networkError();
  await renderStudio();
  await screen.findByText('We lost the connection');
  mockApi.onGet('/catalog/index').reply(200, INDEX);

  await pressButton('Retry');

  expect(await screen.findByText('Rug 1')).toBeOnTheScreen();
});

it.each([
  [[RED], 'Your room, change'],
  [['red'], 'Blue, change'],
])('takes the palette %j as the color answer only if it is valid', async (palette, chipName) => {
  await renderStudio(ANSWERS, { palette });
  await screen.findByText('Rug 1');

  expect(screen.getByRole('button', { name: chipName })).toBeOnTheScreen();
});

it('clears the answers on Start over', async () => {
  const { store } = await renderStudio();

  await pressButton('Start over');

  expect(selectStudioDraft(store.getState())).toEqual({});
});

it('restores cleared answers on Undo', async () => {
  const { store } = await renderStudio();
  await pressButton('Start over');

  await pressButton('Undo');

  expect(selectStudioDraft(store.getState())).toEqual(ANSWERS);
});
