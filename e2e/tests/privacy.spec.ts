import { expect, type Page, type Request } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { signIn } from '../support/accountSteps';
import { pickScreenshots, saveImport } from '../support/benefitSteps';
import {
  API_URL,
  PREVIEW_DIRECTORY,
  PREVIEW_URL,
} from '../support/environment';
import { drawCouponFile } from '../support/files';
import { test } from '../support/fixtures';
import { openPreview } from '../support/openPreview';

/** Whether request reads a built file of the preview or an in-memory URL. */
function isLocalRead(request: Request): boolean {
  const { protocol, origin, pathname, search } = new URL(request.url());
  return (
    ['blob:', 'data:'].includes(protocol) ||
    (origin === PREVIEW_URL &&
      request.method() === 'GET' &&
      search === '' &&
      existsSync(join(PREVIEW_DIRECTORY, pathname)))
  );
}

function isPanelRequest(request: Request, page: Page): boolean {
  const panelUrls = [`${PREVIEW_URL}/?width=390`, `${API_URL}/dev/last-code`];
  return (
    panelUrls.includes(request.url()) && request.frame() === page.mainFrame()
  );
}

test('a run from sign-in to archive calls only the sign-in API', async ({
  context,
  page,
  watchErrors,
}) => {
  const requests: Request[] = [];
  const webSocketUrls: string[] = [];
  context.on('request', request => requests.push(request));
  page.on('websocket', webSocket => webSocketUrls.push(webSocket.url()));
  watchErrors(page);
  const preview = await openPreview(page, 'en', 390);
  const { phone } = preview;

  await signIn(preview);
  await pickScreenshots(preview, [await drawCouponFile(preview)]);
  await saveImport(preview);
  await phone.tapRow('Caramel latte');
  await phone.tapRow('Coupon image');
  await phone.tapButton('Close');
  await phone.tapButton('Mark as used');
  await phone.tapTab('Archive');
  await expect(phone.getRow('Caramel latte')).toContainText('Used today');

  const appRequests = requests
    .filter(request => !isLocalRead(request) && !isPanelRequest(request, page))
    .map(request => `${request.method()} ${request.url()}`);
  expect(appRequests).toEqual([
    `POST ${API_URL}/auth/email/request`,
    `POST ${API_URL}/auth/email/verify`,
  ]);
  expect(webSocketUrls).toEqual([]);
  expect(
    requests.map(request => request.url()),
    'The recording includes the requests of workers',
  ).toContain(`${PREVIEW_URL}/tesseract/kor.traineddata.gz`);
});
