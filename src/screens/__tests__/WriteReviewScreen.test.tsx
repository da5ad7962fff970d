import { StackActions } from '@react-navigation/native';
import type { UnknownAction } from '@reduxjs/toolkit';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { sessionExpired } from '@/services/api/sessionExpired';
import type { Services } from '@/services/types';
import { reviewDraftChanged, selectReviewDraft } from '@/store/reviewDraftsSlice';
import { customerDataCleared } from '@/store/sessionSlice';
import { buildSignInAction } from '@/testing/accountBuilders';
import {
  createFakeCameraPermission,
  createFakePhotoPicker,
  FAKE_PHOTO,
} from '@/testing/fakes/photos';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import { buildLinePage, buildOwnReview, buildReviewableLine } from '@/testing/reviewBuilders';
import { createTestStore } from '@/testing/store';

import { WriteReviewScreen } from '../WriteReviewScreen';

const LINE = buildReviewableLine();
const { orderLineId, rugId } = LINE;
const BODY = 'The pile is dense and the colours are deep.';
const SIGN_IN = buildSignInAction();
const CLOSE_SCREEN = StackActions.replace('Orders');
const SAVE_DRAFT = reviewDraftChanged({ orderLineId, stars: 4, body: BODY });

function renderWriteReview(actions: UnknownAction[], services: Partial<Services> = {}) {
  return renderScreen('WriteReview', WriteReviewScreen, {
    params: { orderLineId, rugId },
    actions,
    services,
  });
}

/** Renders a completed form with `photoCount` photos attached. */
async function renderDraftWithPhotos(photoCount: number) {
  const photoPicker = createFakePhotoPicker();
  photoPicker.pickPhotos.mockResolvedValue(
    Array.from({ length: photoCount }, (_, index) => ({
      ...FAKE_PHOTO,
      uri: `file:///${index}.jpg`,
    })),
  );
  const view = await renderWriteReview([SIGN_IN, SAVE_DRAFT], { photoPicker });
  await pressButton('Choose photos');
  return view;
}

function buildRefusal(fields: Record<string, string>) {
  return { error: { code: 'invalid_input', message: 'invalid', details: { fields } } };
}

beforeEach(() => {
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([LINE]));
  mockApi.onPost('/reviews').reply(200, buildOwnReview());
});

it('sends the stars and the trimmed text', async () => {
  await renderWriteReview([SIGN_IN]);
  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.changeText(screen.getByLabelText('Your review'), ` ${BODY}\n`);

  await pressButton('Send Review');

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  expect(JSON.parse(listRequests('post', '/reviews')[0].data)).toEqual({
    orderLineId,
    stars: 4,
    body: BODY,
    photoKeys: [],
  });
});

it('sends one review and one copy of its photo for a double tap', async () => {
  mockApi.onPost('/reviews/photos').reply(200, { photoKeys: ['key'] });
  await renderDraftWithPhotos(1);

  await doubleTapButton('Send Review');

  await screen.findByText('Thank you');
  expect(listRequests('post', '/reviews/photos')).toHaveLength(1);
  expect(listRequests('post', '/reviews')).toHaveLength(1);
});

it('names both missing fields and sends nothing', async () => {
  await renderWriteReview([SIGN_IN]);

  await pressButton('Send Review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  expect(screen.getByText(/^Write at least 20 characters/)).toBeOnTheScreen();
  expect(listRequests('post', '/reviews')).toEqual([]);
});

it('saves the draft as it is typed', async () => {
  const { store } = await renderWriteReview([SIGN_IN]);
  const bodyField = await screen.findByLabelText('Your review');

  await act(async () => fireEvent.changeText(bodyField, 'Half a'));

  expect(selectReviewDraft(store.getState(), orderLineId)?.body).toBe('Half a');
});

it('deletes the draft once the review is sent', async () => {
  const { store } = await renderWriteReview([SIGN_IN, SAVE_DRAFT]);

  await pressButton('Send Review');
  await screen.findByText('Thank you');

  expect(selectReviewDraft(store.getState(), orderLineId)).toBeUndefined();
});

it('deletes the draft at sign-out', async () => {
  const { store } = await createTestStore({
    actions: [SIGN_IN, SAVE_DRAFT, customerDataCleared()],
  });

  expect(selectReviewDraft(store.getState(), orderLineId)).toBeUndefined();
});

it('asks before closing with photos attached', async () => {
  const { navigationRef } = await renderDraftWithPhotos(2);

  act(() => navigationRef.dispatch(CLOSE_SCREEN));

  expect(screen.getByText('Discard your photos?')).toBeOnTheScreen();
});

it('keeps the photos on Keep editing', async () => {
  const { navigationRef } = await renderDraftWithPhotos(2);
  act(() => navigationRef.dispatch(CLOSE_SCREEN));

  await pressButton('Keep editing');

  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(2);
});

it('closes on Discard', async () => {
  const { navigationRef } = await renderDraftWithPhotos(1);
  act(() => navigationRef.dispatch(CLOSE_SCREEN));

  await pressButton('Discard');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Orders');
});

it('closes without asking when no photo is attached', async () => {
  const { navigationRef } = await renderDraftWithPhotos(0);

  act(() => navigationRef.dispatch(CLOSE_SCREEN));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Orders');
});

it('closes without asking once the photos are sent', async () => {
  mockApi.onPost('/reviews/photos').reply(200, { photoKeys: ['key'] });
  const { navigationRef } = await renderDraftWithPhotos(1);
  await pressButton('Send Review');
  await screen.findByText('Thank you');

  act(() => navigationRef.dispatch(CLOSE_SCREEN));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Orders');
});

it('restores the photos after an expired session', async () => {
  const { store } = await renderDraftWithPhotos(2);
  await act(async () => store.dispatch(sessionExpired()));

  await act(async () => store.dispatch(buildSignInAction('token-2')));

  expect(await screen.findAllByRole('button', { name: /^Remove photo/ })).toHaveLength(2);
});

it('repeats only the failed upload on Retry', async () => {
  mockApi.onPost('/reviews/photos').replyOnce(200, { photoKeys: ['first'] });
  mockApi.onPost('/reviews/photos').networkErrorOnce();
  mockApi.onPost('/reviews/photos').replyOnce(200, { photoKeys: ['second'] });
  await renderDraftWithPhotos(2);

  await pressButton('Send Review');
  await pressButton('Retry');
  await screen.findByText('Thank you');

  expect(JSON.parse(listRequests('post', '/reviews')[0].data).photoKeys).toEqual([
    'first',
    'second',
  ]);
});

it('keeps the rest of the review when a photo is refused', async () => {
  mockApi.onPost('/reviews/photos').replyOnce(200, { photoKeys: ['first'] });
  mockApi
    .onPost('/reviews/photos')
    .replyOnce(422, buildRefusal({ 'photos.0': 'The photo is larger than 25 MB.' }));
  await renderDraftWithPhotos(2);
  await pressButton('Send Review');
  await screen.findByText(/^Photo 2: The photo is larger than 25 MB\./);

  await pressButton('Remove this photo');
  await pressButton('Send Review');
  await screen.findByText('Thank you');

  expect(JSON.parse(listRequests('post', '/reviews')[0].data)).toMatchObject({
    body: BODY,
    photoKeys: ['first'],
  });
});

it('uploads a photo again after the server has discarded it', async () => {
  mockApi.onPost('/reviews/photos').reply(200, { photoKeys: ['key'] });
  mockApi.onPost('/reviews').reply(422, buildRefusal({ photoKeys: 'A photo has expired.' }));
  await renderDraftWithPhotos(1);
  await pressButton('Send Review');
  await screen.findByText(/^Your review wasn’t sent/);
  mockApi.onPost('/reviews').reply(200, buildOwnReview());

  await pressButton('Send Review');
  await screen.findByText('Thank you');

  expect(listRequests('post', '/reviews/photos')).toHaveLength(2);
});

it('shows the progress of an upload', async () => {
  let finishUpload = () => {};
  mockApi.onPost('/reviews/photos').reply(({ onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true });
    return new Promise((resolve) => {
      finishUpload = () => resolve([200, { photoKeys: ['key'] }]);
    });
  });
  await renderDraftWithPhotos(1);

  await pressButton('Send Review');

  expect(
    await screen.findByRole('progressbar', { name: 'Photo 1', value: { now: 40 } }),
  ).toBeOnTheScreen();
  finishUpload();
  await screen.findByText('Thank you');
});

it('removes a photo from its tile', async () => {
  await renderDraftWithPhotos(2);

  await pressButton('Remove photo 2');

  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(1);
});

it('names the limit instead of accepting a fifth photo', async () => {
  await renderDraftWithPhotos(5);

  expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(4);
  expect(screen.getByText(/limit of 4 photos/)).toBeOnTheScreen();
});

it('offers Settings when the camera is denied', async () => {
  const cameraPermission = createFakeCameraPermission('denied');
  await renderWriteReview([SIGN_IN], { cameraPermission });

  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(cameraPermission.openSettings).toHaveBeenCalled();
});

it('shows an existing review instead of the form', async () => {
  const review = buildOwnReview({ status: 'published' });
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([{ ...LINE, review }]));

  await renderWriteReview([SIGN_IN]);

  expect(await screen.findByText('Your review is published')).toBeOnTheScreen();
});

it('links a rejected review to Contact', async () => {
  const review = buildOwnReview({ status: 'rejected' });
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([{ ...LINE, review }]));
  const { navigationRef } = await renderWriteReview([SIGN_IN]);

  await pressButton('Contact us');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Contact');
});

it('shows no form for a line that is not delivered', async () => {
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([]));

  await renderWriteReview([SIGN_IN]);

  expect(await screen.findByText('Not ready to review')).toBeOnTheScreen();
});
