import type { AppStartListening } from './types';
import { addCartListeners } from './cartSync';
import { addWishlistListeners } from './wishlistSync';
import { addSessionListeners } from './sessionListeners';

/** Each function registers one feature's reactions to actions. */
export const LISTENER_REGISTRATIONS: ((startListening: AppStartListening) => void)[] = [
  addSessionListeners,
  addCartListeners,
  addWishlistListeners,
];
