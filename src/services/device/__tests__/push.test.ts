import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

const buildStatus = (granted: boolean, canAskAgain: boolean) =>
  ({ granted, canAskAgain }) as Notifications.NotificationPermissionsStatus;

function buildResponse(identifier: string, orderId: string): Notifications.NotificationResponse {
  const content = {
    title: null,
    subtitle: null,
    body: null,
    categoryIdentifier: null,
    sound: null,
  };
  const request = { identifier, trigger: null, content: { ...content, data: { orderId } } };
  return { actionIdentifier: 'default', notification: { date: 0, request } };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [buildStatus(true, true), 'granted'],
  [buildStatus(false, true), 'undetermined'],
  [buildStatus(false, false), 'denied'],
])('reports the status %j as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('creates the orders channel before asking, on Android only', async () => {
  let channelIds: string[] = [];
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return buildStatus(true, true);
  });

  await push.requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['orders'] : []);
});

it('reports the launching tap once, although it also arrives as an event', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse('first', '7'));
  const listener = jest.fn();
  push.subscribeToTaps(listener);
  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(buildResponse('first', '7'));
  emitResponse(buildResponse('second', '8'));

  expect(listener.mock.calls).toEqual([[{ orderId: '7' }], [{ orderId: '8' }]]);
});
