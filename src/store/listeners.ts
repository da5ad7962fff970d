import type { AppStartListening } from './types';

/** Each function registers one feature's reactions to actions. */
export const LISTENER_REGISTRATIONS: ((startListening: AppStartListening) => void)[] = [
];
