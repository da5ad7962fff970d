import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { Dimensions } from 'react-native';

import { CLIP_POLLING_INTERVAL_MS } from '@/hooks/catalog/useReel';
import type { ReelItem } from '@/services/api/generatedApi';
import { buildRug } from '@/testing/catalogBuilders';
import { installFakeVideoPlayers } from '@/testing/fakes/videoPlayers';
import { changeAppState, pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { ReelScreen } from '../ReelScreen';

const players = installFakeVideoPlayers();

function buildItem(id: string, overrides: Partial<ReelItem> = {}): ReelItem {
  return {
    id,
    videoUrl: `${id}.mp4`,
    pictureUrl: `${id}.jpg`,
    isVisualization: true,
    roomType: 'living_room',
    variantId: '13',
    ...overrides,
  };
}

function mockReel(items: ReelItem[]) {
  mockApi.onGet('/rugs/1').reply(200, buildRug());
  mockApi.onGet('/rugs/1/reel').reply(200, { items, totalCount: items.length, nextCursor: null });
}

const renderReel = () => renderScreen('Reel', ReelScreen, { params: { rugId: '1' } });

async function openReel(items = [buildItem('a'), buildItem('b', { roomType: 'bedroom' })]) {
  mockReel(items);
  const result = await renderReel();
  await screen.findByRole('button', { name: 'View rug' });
  return result;
}

function swipeToPage(index: number) {
  const contentOffset = { y: index * Dimensions.get('window').height };
  fireEvent.scroll(screen.getByLabelText('Clips of the rug'), { nativeEvent: { contentOffset } });
}

function listPlayingUrls() {
  return [...players].filter(([, player]) => player.playing).map(([url]) => url);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('captions a composited clip with its room, size and price', async () => {
  await openReel();

  expect(screen.getByText('Living room · 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Shown in 8′ × 10′ · $1,090')).toBeOnTheScreen();
  expect(screen.getByText('Visualisation at true size')).toBeOnTheScreen();
});

it('does not call a filmed clip a visualisation', async () => {
  await openReel([buildItem('a', { isVisualization: false, roomType: null, variantId: null })]);

  expect(screen.getByText('From $89')).toBeOnTheScreen();
  expect(screen.queryByText(/Visualisation/)).not.toBeOnTheScreen();
});

it('plays only the first clip on opening', async () => {
  await openReel();

  expect(listPlayingUrls()).toEqual(['a.mp4']);
});

it('plays only the clip that a swipe brings on screen', async () => {
  await openReel();

  swipeToPage(1);

  expect(listPlayingUrls()).toEqual(['b.mp4']);
});

it('keeps at most three players', async () => {
  await openReel(['a', 'b', 'c', 'd', 'e'].map((id) => buildItem(id)));

  swipeToPage(2);

  expect([...players.keys()].sort()).toEqual(['b.mp4', 'c.mp4', 'd.mp4']);
});

it('starts muted', async () => {
  await openReel();

  expect(players.get('a.mp4')?.muted).toBe(true);
});

it('applies Unmute to players created later', async () => {
  await openReel(['a', 'b', 'c'].map((id) => buildItem(id)));

  await pressButton('Unmute');
  swipeToPage(2);

  expect(players.get('c.mp4')?.muted).toBe(false);
});

it('pauses on request', async () => {
  await openReel();

  await pressButton('Pause');

  expect(listPlayingUrls()).toEqual([]);
});

it('pauses in the background', async () => {
  await openReel();

  await changeAppState('background');

  expect(listPlayingUrls()).toEqual([]);
});

it('resumes in the foreground', async () => {
  await openReel();
  await changeAppState('background');

  await changeAppState('active');

  expect(listPlayingUrls()).toEqual(['a.mp4']);
});

it('pauses while another screen covers it', async () => {
  const { navigationRef } = await openReel();

  act(() => navigationRef.navigate('Cart'));

  expect(listPlayingUrls()).toEqual([]);
});

it('fills the progress bar as the clip plays', async () => {
  await openReel([buildItem('a')]);
  await act(() => jest.advanceTimersByTimeAsync(500));
  fireEvent(screen.UNSAFE_getByType(VideoView), 'firstFrameRender');
  await act(() => jest.advanceTimersByTimeAsync(500));

  players.get('a.mp4')?.emit('timeUpdate', {
    currentTime: 3,
    bufferedPosition: 6,
    currentLiveTimestamp: null,
    currentOffsetFromLive: null,
  });
  await act(() => jest.advanceTimersByTimeAsync(500));

  const fill = screen.getByTestId('reel-progress', { includeHiddenElements: true });
  expect(fill).toHaveAnimatedStyle({ transform: [{ scaleX: 0.5 }] });
});

it('shows the picture of a clip that is still rendering', async () => {
  await openReel([buildItem('a', { videoUrl: null })]);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe('a.jpg');
});

it('plays a clip once polling finds it rendered', async () => {
  await openReel([buildItem('a', { videoUrl: null })]);

  mockReel([buildItem('a')]);
  await act(() => jest.advanceTimersByTimeAsync(CLIP_POLLING_INTERVAL_MS));

  await waitFor(() => expect(listPlayingUrls()).toEqual(['a.mp4']));
});

it('does not poll when every clip is ready', async () => {
  await openReel();

  await act(() => jest.advanceTimersByTimeAsync(2 * CLIP_POLLING_INTERVAL_MS));

  expect(mockApi.history.get.filter(({ url }) => url === '/rugs/1/reel')).toHaveLength(1);
});

it('is not interrupted by a failed poll', async () => {
  await openReel([buildItem('a', { videoUrl: null })]);

  mockApi.onGet('/rugs/1/reel').networkError();
  await act(() => jest.advanceTimersByTimeAsync(2 * CLIP_POLLING_INTERVAL_MS));

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

it('reloads a clip that failed when the shopper retries', async () => {
  await openReel();
  const failedPlayer = players.get('a.mp4');
  failedPlayer?.emit('statusChange', { status: 'error' });

  fireEvent.press(screen.getByText('Retry'));

  expect(players.get('a.mp4')).not.toBe(failedPlayer);
  expect(screen.queryByText('We couldn’t load this clip.')).not.toBeOnTheScreen();
});

it.each([
  { videoUrl: null, expectedCount: 1 },
  { videoUrl: 'a.mp4', expectedCount: 0 },
])(
  'reports a failed picture only without a clip (videoUrl: $videoUrl)',
  async ({ videoUrl, expectedCount }) => {
    await openReel([buildItem('a', { videoUrl })]);

    act(() => screen.UNSAFE_getByType(Image).props.onError?.());

    expect(screen.queryAllByText('We couldn’t load this clip.')).toHaveLength(expectedCount);
  },
);

it('opens Product on the size that the clip shows', async () => {
  const { navigationRef } = await openReel();

  await pressButton('View rug');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Product',
    params: { rugId: '1', variantId: '13' },
  });
});

it('shares the link of the rug', async () => {
  const { services } = await openReel();

  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.objectContaining({ url: buildRug().shareUrl }),
  );
});

it('explains an empty reel', async () => {
  await openReel([]);

  expect(screen.getByText('No reel for this rug yet')).toBeOnTheScreen();
});

it('loads the reel on Retry after a network error', async () => {
  mockApi.onGet('/rugs/1').networkError();
  mockApi.onGet('/rugs/1/reel').networkError();
  await renderReel();
  await screen.findByRole('button', { name: 'Retry' });

  mockReel([buildItem('a')]);
  await pressButton('Retry');

  expect(await screen.findByText('Amer Medallion')).toBeOnTheScreen();
});
