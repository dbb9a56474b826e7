import { resolve } from 'node:path';

export const API_PORT = 8100;
export const PREVIEW_PORT = 5273;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const PREVIEW_DIRECTORY = resolve(__dirname, '../../build/e2e-preview');
export const SCREENSHOT_DIRECTORY = resolve(
  __dirname,
  '../../build/screenshots',
);

export const PHONE_TIME_ZONE = 'Asia/Seoul';
/** The phone's clock starts here in every test and then runs at normal speed. */
export const PHONE_START_TIME = new Date('2027-01-08T12:00:00+09:00');
