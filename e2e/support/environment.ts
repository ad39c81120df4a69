import which from 'which';

/** Runs the tests against `npm run dev`, instead of building the app and starting servers. */
export const USES_DEV_SERVERS = Boolean(process.env.E2E_USE_DEV_SERVERS);

export const API_PORT = USES_DEV_SERVERS ? 8000 : 8100;
export const APP_PORT = USES_DEV_SERVERS ? 8081 : 8181;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu'],
};
