import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderHookWithProviders } from '@/testing/render';

import { useSubmitRequest } from '../useSubmitRequest';

const NETWORK_FAILURE = { error: { status: 'NETWORK_ERROR' } };

async function startSubmission(sendRequest: jest.Mock) {
  const { result } = await renderHookWithProviders(useSubmitRequest);
  const onSettled = jest.fn();
  await act(async () => void result.current(sendRequest).then(onSettled));
  return onSettled;
}

it('repeats the request on each Retry until it succeeds', async () => {
  const sendRequest = jest
    .fn()
    .mockResolvedValueOnce(NETWORK_FAILURE)
    .mockResolvedValueOnce({ error: { status: 503 } })
    .mockResolvedValueOnce({ data: 'saved' });
  const onSettled = await startSubmission(sendRequest);

  await pressButton('Retry');
  await pressButton('Retry');

  expect(onSettled).toHaveBeenCalledWith({ data: 'saved' });
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('resolves with the connection error when the shopper goes back', async () => {
  const onSettled = await startSubmission(jest.fn().mockResolvedValue(NETWORK_FAILURE));

  await pressButton('Go back');

  expect(onSettled).toHaveBeenCalledWith(NETWORK_FAILURE);
});

it('returns a 4xx without offering Retry', async () => {
  const onSettled = await startSubmission(jest.fn().mockResolvedValue({ error: { status: 422 } }));

  expect(onSettled).toHaveBeenCalledWith({ error: { status: 422 } });
});

it('prompts for each of two requests that fail together', async () => {
  const { result } = await renderHookWithProviders(useSubmitRequest);
  const onSettled = jest.fn();
  const submit = () => result.current(jest.fn().mockResolvedValue(NETWORK_FAILURE)).then(onSettled);
  await act(async () => void [submit(), submit()]);

  await pressButton('Go back');
  await pressButton('Go back');

  expect(onSettled).toHaveBeenCalledTimes(2);
});
