import {
  generateEmailAddress,
  submitEmailAddress,
} from '../support/accountSteps';
import { failNextRequest, stubResendCooldown } from './apiStubs';
import type { StateFlows } from './stateFlow.types';

export const SIGN_IN_FLOWS: StateFlows = {
  'Sign-in and launch': async (preview, captureState) => {
    const { phone, panel, t } = preview;
    const codeField = phone.getField(t('emailCode.label'));
    await captureState('welcome', t('welcome.title'));

    await failNextRequest(preview, '/auth/apple', 'offline');
    await phone.tapButton(t('welcome.apple'));
    await captureState('welcome-error', t('accountError.offline'));

    await phone.tapButton(t('welcome.email'));
    await captureState('email-entry', t('emailEntry.title'));

    await submitEmailAddress(preview, 'mina@example');
    await captureState('email-entry-invalid', t('emailEntry.invalid'));

    await failNextRequest(preview, '/auth/email/request', 429);
    await submitEmailAddress(preview, generateEmailAddress());
    await captureState('email-entry-rate-limited', t('accountError.sendTitle'));

    await phone.tapButton(t('common.retry'));
    await failNextRequest(preview, '/auth/email/verify', 401);
    await codeField.fill('000000');
    await captureState('email-code-invalid', t('accountError.invalidCode'));

    await failNextRequest(preview, '/auth/email/verify', 503);
    await codeField.fill('408215');
    await captureState('email-code-unavailable', t('accountError.unavailable'));

    await stubResendCooldown(preview);
    await phone.tapButton(t('emailCode.resend'));
    await captureState('email-code-resent', t('emailCode.resent'));

    await phone.tapButton(t('common.back'));
    await submitEmailAddress(preview, generateEmailAddress());
    await codeField.fill('408');
    await captureState('email-code', t('emailCode.title'));

    await panel.setFault('storage');
    await panel.restartApp();
    await captureState('launch-failure', t('error.launchTitle'));
  },
};
