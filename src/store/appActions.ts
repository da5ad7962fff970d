import { createAction } from '@reduxjs/toolkit';

/** Persisted state and the session have been restored; the first screen is about to render. */
export const appStarted = createAction('app/started');
