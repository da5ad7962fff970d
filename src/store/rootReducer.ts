import { combineReducers } from '@reduxjs/toolkit';

import { arGuideSchema, arGuideSlice } from './arGuideSlice';
import { cartList } from './cartSlice';
import { cachedApiReducer } from './catalogCache';
import { checkoutSchema, checkoutSlice } from './checkoutSlice';
import { floorMeasurementSlice } from './floorMeasurementSlice';
import { persistSlice } from './persistence';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';
import { recentSearchesSchema, recentSearchesSlice } from './recentSearchesSlice';
import { sessionSlice } from './sessionSlice';
import { viewedRugsSchema, viewedRugsSlice } from './viewedRugsSlice';
import { wishlist } from './wishlistSlice';

export const rootReducer = combineReducers({
  api: cachedApiReducer,
  arGuide: persistSlice('arGuide', arGuideSlice.reducer, arGuideSchema),
  cart: persistSlice('cart', cartList.reducer, cartList.stateSchema),
  checkout: persistSlice('checkout', checkoutSlice.reducer, checkoutSchema),
  floorMeasurement: floorMeasurementSlice.reducer,
  preferences: persistSlice('preferences', preferencesSlice.reducer, preferencesSchema),
  recentSearches: persistSlice('recentSearches', recentSearchesSlice.reducer, recentSearchesSchema),
  session: sessionSlice.reducer,
  viewedRugs: persistSlice('viewedRugs', viewedRugsSlice.reducer, viewedRugsSchema),
  wishlist: persistSlice('wishlist', wishlist.reducer, wishlist.stateSchema),
});
