import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '@/components/common/AppProviders';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createAppStore';

import { createFakeServices } from './fakeServices';
import { resetApiAfterTest } from './store';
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
  const store: AppStore = await waitFor(() => screen.UNSAFE_getByType(AppProviders).props.store);
  resetApiAfterTest(store);
  return { ...result, services, store };
}
