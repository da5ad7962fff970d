import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { mockApi } from '@/testing/mockApi';

import { baseQuery, REQUEST_TIMEOUT_MS, type ApiRequest } from '../baseQuery';
import { getFieldErrors } from '../errors';
import { createHttpClient } from '../httpClient';
import { sessionExpired } from '../sessionExpired';

const httpClient = createHttpClient('https://api.kargha.test');
const dispatch = jest.fn();
const session = { token: 'first-token' };

async function sendRequest(request: ApiRequest) {
  const queryApi = {
    signal: new AbortController().signal,
    extra: { httpClient },
    getState: () => ({ session }),
    dispatch,
  };
  return baseQuery(request, queryApi as unknown as BaseQueryApi, {});
}

/** Stays pending until the request is aborted, as a real adapter does. */
function waitForAbort({ signal }: AxiosRequestConfig) {
  return new Promise<never>((_resolve, reject) => signal?.addEventListener?.('abort', reject));
}

beforeEach(() => {
  dispatch.mockClear();
  session.token = 'first-token';
});

afterEach(() => jest.useRealTimers());

it('sends the session token as a bearer header', async () => {
  await sendRequest({ url: '/orders' });

  expect(mockApi.history.get[0].headers?.Authorization).toBe('Bearer first-token');
});

it('repeats a query parameter for each value of a list', () => {
  const uri = httpClient.getUri({ url: '/rugs', params: { material: ['wool', 'silk'] } });

  expect(uri).toBe('https://api.kargha.test/rugs?material=wool&material=silk');
});

it('exposes the server’s field errors', async () => {
  const details = { fields: { postalCode: 'Enter a ZIP code.' } };
  mockApi.onPost().reply(422, { error: { code: 'invalid_input', message: 'Invalid.', details } });

  const { error } = await sendRequest({ url: '/addresses', method: 'POST' });

  expect(getFieldErrors(error)).toEqual({ postalCode: 'Enter a ZIP code.' });
});

it('ends the session on a 401', async () => {
  mockApi.onGet().reply(401);

  await sendRequest({ url: '/orders' });

  expect(dispatch).toHaveBeenCalledWith(sessionExpired());
});

it('keeps the session when a sign-in code is refused', async () => {
  mockApi.onPost().reply(401);

  await sendRequest({ url: '/auth/verify', method: 'POST' });

  expect(dispatch).not.toHaveBeenCalled();
});

it('keeps a new session when a 401 for the previous token arrives late', async () => {
  mockApi.onGet().reply(() => {
    session.token = 'second-token';
    return [401];
  });

  await sendRequest({ url: '/orders' });

  expect(dispatch).not.toHaveBeenCalled();
});

it('times an upload out only after 10 s without progress', async () => {
  jest.useFakeTimers();
  mockApi.onPost().reply(waitForAbort);
  const onSettled = jest.fn();
  void sendRequest({ url: '/photos', method: 'POST', onUploadProgress: jest.fn() }).then(onSettled);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  mockApi.history.post[0].onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onSettled).toHaveBeenCalledWith({ error: { status: 'TIMEOUT' } });
});
