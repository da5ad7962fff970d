import { isARSupportedOnDevice } from '@reactvision/react-viro';

import { checkArSupport } from '../checkArSupport';

jest.mock('@reactvision/react-viro', () => ({ isARSupportedOnDevice: jest.fn() }));
jest.useFakeTimers();

const mockSupportQuery = jest.mocked(isARSupportedOnDevice);

async function runCheck() {
  const result = checkArSupport();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => mockSupportQuery.mockReset());

it.each([true, false])('returns isARSupported: %s', async (isARSupported) => {
  mockSupportQuery.mockResolvedValue({ isARSupported });

  expect(await runCheck()).toBe(isARSupported);
});

it.each([new Error('UNSUPPORTED'), new Error('TRANSIENT'), 'AR Support Unknown.'])(
  'reports no support when every attempt rejects with %s',
  async (rejection) => {
    mockSupportQuery.mockRejectedValue(rejection);

    expect(await runCheck()).toBe(false);
  },
);

it('retries after TRANSIENT', async () => {
  mockSupportQuery
    .mockRejectedValueOnce(new Error('TRANSIENT'))
    .mockResolvedValue({ isARSupported: true });

  expect(await runCheck()).toBe(true);
});
