import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers every axios instance created after this import. An unmatched request gets a 404. */
export const mockApi = new AxiosMockAdapter(axios);
