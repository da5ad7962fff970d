import { create, type AxiosInstance } from 'axios';

const NOT_MODIFIED = 304;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    // Flask reads `material=wool&material=silk`; the axios default is `material[]=wool`.
    paramsSerializer: { indexes: null },
    validateStatus: (status) => (status >= 200 && status < 300) || status === NOT_MODIFIED,
  });
}
