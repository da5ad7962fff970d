import { addCartListeners } from './cartSync';
import { addSessionListeners } from './sessionListeners';
import type { AppStartListening } from './types';
import { addWishlistListeners } from './wishlistSync';

/** Each function registers one feature's reactions to actions. */
export const LISTENER_REGISTRATIONS: ((startListening: AppStartListening) => void)[] = [
  addSessionListeners,
  addCartListeners,
  addWishlistListeners,
];
