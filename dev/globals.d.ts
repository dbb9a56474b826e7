interface ImportMetaEnv {
  readonly API_URL: string;
}

interface Window {
  /** For browser tests, which run against the build and cannot import its modules. */
  drawCouponImage: typeof import('./samples/drawCouponImage').drawCouponImage;
}

interface WindowEventMap {
  /** The phone's frame dispatches it on the panel's window after each start. */
  phonestart: CustomEvent<import('./phone/createPhoneControls').PhoneControls>;
}
