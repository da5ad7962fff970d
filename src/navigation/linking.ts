import type { LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';

import { parseStudioQuestion } from '@/utils/studioQuestions';

import type { RootStackParamList } from './types';

const parseList = (value: string) => value.split(',');

export const linking: LinkingOptions<RootStackParamList> = {
  // The operating system delivers only https links of the host in app.config.ts.
  prefixes: ['kargha://', 'https://*'],
  // React Navigation 7's default gives up after 150 ms, which can drop a link on a slow start.
  getInitialURL,
  config: {
    // A link opened from a cold start gets Home beneath it, so Back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Studio: { path: 'studio', parse: { palette: parseList } },
          Wishlist: 'wishlist',
          Account: 'account',
        },
      },
      Product: 'products/:rugId',
      RoomPreview: 'products/:rugId/room',
      Reel: 'products/:rugId/reel',
      Reviews: 'products/:rugId/reviews',
      MeasureFloor: 'measure',
      RoomSnap: 'snap',
      StudioQuestion: { path: 'studio/:question', parse: { question: parseStudioQuestion } },
      Cart: 'cart',
      Orders: 'orders',
      OrderDetail: 'orders/:orderId',
      OrderConfirmed: 'orders/:orderId/success',
      WriteReview: 'reviews/new',
      RugComparison: { path: 'compare', parse: { rugIds: parseList } },
      SignIn: 'sign-in',
      Profile: 'account/profile',
      NotificationSettings: 'account/notifications',
      DeleteAccount: 'account/deletion',
      ShippingAndReturns: 'help/shipping',
      Privacy: 'help/privacy',
      Contact: 'help/contact',
      Addresses: 'addresses',
      AddressForm: 'addresses/edit',
    },
  },
};
