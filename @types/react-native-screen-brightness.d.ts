declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    /** From 0 to 1 on iOS. */
    getBrightness(): Promise<number>;
    /** Sets the system brightness, from 0 to 1. Needs WRITE_SETTINGS on Android. */
    setBrightness(brightness: number): Promise<number>;
    /** Android only. Sets the window's brightness, from 0 to 1; -1 removes the override. */
    setAppBrightness(brightness: number): Promise<number>;
  };
  export default ScreenBrightness;
}
