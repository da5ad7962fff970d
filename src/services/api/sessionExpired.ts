import { createAction } from '@reduxjs/toolkit';

/** The API answered 401 to a request that carried the current token. */
export const sessionExpired = createAction('api/sessionExpired');
