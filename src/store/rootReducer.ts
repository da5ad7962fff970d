import { combineReducers } from '@reduxjs/toolkit';

import { arGuideSchema, arGuideSlice } from './arGuideSlice';
import { cartList } from './cartSlice';
import { createCachedApiReducer } from './catalogCache';
import { checkoutSchema, checkoutSlice } from './checkoutSlice';
import { floorMeasurementSlice } from './floorMeasurementSlice';
import { persistSlice } from './persistence';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';
import { recentSearchesSchema, recentSearchesSlice } from './recentSearchesSlice';
import { reviewDraftsSchema, reviewDraftsSlice } from './reviewDraftsSlice';
import { sessionSlice } from './sessionSlice';
import { studioSchema, studioSlice } from './studioSlice';
import { viewedRugsSchema, viewedRugsSlice } from './viewedRugsSlice';
import { wishlist } from './wishlistSlice';

/** A persisted reducer holds its own write queue, so each store needs a new one. */
export const createRootReducer = () =>
  combineReducers({
    api: createCachedApiReducer(),
    arGuide: persistSlice('arGuide', arGuideSlice.reducer, arGuideSchema),
    cart: persistSlice('cart', cartList.reducer, cartList.stateSchema),
    checkout: persistSlice('checkout', checkoutSlice.reducer, checkoutSchema),
    floorMeasurement: floorMeasurementSlice.reducer,
    preferences: persistSlice('preferences', preferencesSlice.reducer, preferencesSchema),
    recentSearches: persistSlice(
      'recentSearches',
      recentSearchesSlice.reducer,
      recentSearchesSchema,
    ),
    reviewDrafts: persistSlice('reviewDrafts', reviewDraftsSlice.reducer, reviewDraftsSchema),
    session: sessionSlice.reducer,
    studio: persistSlice('studio', studioSlice.reducer, studioSchema),
    viewedRugs: persistSlice('viewedRugs', viewedRugsSlice.reducer, viewedRugsSchema),
    wishlist: persistSlice('wishlist', wishlist.reducer, wishlist.stateSchema),
  });
