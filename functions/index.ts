import { initializeApp } from 'firebase-admin/app';
import { logger, setGlobalOptions } from 'firebase-functions';
import { defineSecret, defineString } from 'firebase-functions/params';
import { smtpMailer } from './accounts/smtpMailer';
import { createFunctions } from './createFunctions';
import { createGoogleClient, googleOrigins } from './google/client';
import { acceptNoReceipt } from './premium/services';
import { required } from './requiredSetting';

const googleKey = defineSecret('GOOGLE_MAPS_API_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in links, as Name <address>',
});
const linkHost = defineString('LINK_HOST', {
  description: 'The same as linkHost in settings.json',
});
const appleTeamId = defineString('APPLE_TEAM_ID', {
  description: 'The team that signs the iOS app',
});
const androidCertificate = defineString('ANDROID_CERTIFICATE_SHA256', {
  description: 'The fingerprint of the Play signing certificate',
});
const operatorName = defineString('OPERATOR_NAME', {
  description: 'The person or company that the terms and privacy policy name',
});
const operatorEmail = defineString('OPERATOR_EMAIL', {
  description: 'Where people write for help, or to have their account deleted',
});

const APP_ID = 'com.tallyfork.app';

setGlobalOptions({ secrets: [googleKey, smtpUrl] });

module.exports = createFunctions(() => ({
  firebase: initializeApp(),
  verifyReceipt: acceptNoReceipt,
  now: Date.now,
  linkOrigin: `https://${required(linkHost)}`,
  apps: {
    appleAppId: `${required(appleTeamId)}.${APP_ID}`,
    androidPackage: APP_ID,
    androidCertificateSha256: required(androidCertificate),
  },
  operator: { name: required(operatorName), email: required(operatorEmail) },
  google: createGoogleClient({
    ...googleOrigins,
    apiKey: required(googleKey),
    onFailure: code => logger.warn(`Google failed: ${code}`),
  }),
  sendMail: smtpMailer({ url: required(smtpUrl), from: required(mailFrom) }),
}));
