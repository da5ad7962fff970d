import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers every axios instance created after this import. An unmatched request gets a 404. */
export const mockApi = new AxiosMockAdapter(axios);

export function listRequests(method: 'get' | 'post' | 'put' | 'patch' | 'delete', url: string) {
  return mockApi.history[method].filter((request) => request.url === url);
}
