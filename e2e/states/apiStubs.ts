import type { paths } from '../../src/api/schema';
import { API_URL } from '../support/environment';
import type { Preview } from '../support/openPreview';

/** Fails the next request to path with an HTTP status, or as if the phone were offline. */
export async function failNextRequest(
  { page }: Preview,
  path: keyof paths,
  failure: number | 'offline',
): Promise<void> {
  await page.route(
    API_URL + path,
    route =>
      failure === 'offline'
        ? route.abort('internetdisconnected')
        : route.fulfill({ status: failure }),
    { times: 1 },
  );
}

/** The test server has no resend cooldown; this reports the production value of 60 seconds. */
export async function stubResendCooldown({ page }: Preview): Promise<void> {
  await page.route(`${API_URL}/auth/email/request`, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), resendAfterSeconds: 60 };
    await route.fulfill({ response, json });
  });
}
