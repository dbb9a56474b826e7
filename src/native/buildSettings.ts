// .babelrc.js in this directory replaces each process.env expression at build time.
declare const process: { env: Record<string, string | undefined> };

export const buildSettings = {
  apiUrl: process.env.TILLDAY_API_URL,
  appleServiceId: process.env.TILLDAY_APPLE_SERVICE_ID,
  appleRedirectUri: process.env.TILLDAY_APPLE_REDIRECT_URI,
};
