import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Services } from '@/services/types';

import { createFakeServices } from './fakeServices';
import { App } from '../../App';

interface RenderAppOptions {
  /** The link that launches the app, such as `kargha://cart`. */
  url?: string;
  services?: Partial<Services>;
}

export async function renderApp({ url, services: overrides }: RenderAppOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url ?? null);
  const services = createFakeServices(overrides);
  const result = render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return { ...result, services };
}
