export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5100';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const TIMEZONE = 'Europe/London';

/** Every test starts at this instant, a Thursday, whatever the real date is. */
export const START_INSTANT = '2027-01-14T09:41:00Z';
