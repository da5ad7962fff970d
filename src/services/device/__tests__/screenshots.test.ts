import { captureRef } from 'react-native-view-shot';

import { screenshots } from '../screenshots';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/tmp/shot.jpg', 'file:///tmp/shot.jpg'])('returns %s as a file URI', async (path) => {
  jest.mocked(captureRef).mockResolvedValue(path);

  expect(await screenshots.captureView({ current: null })).toBe('file:///tmp/shot.jpg');
});
