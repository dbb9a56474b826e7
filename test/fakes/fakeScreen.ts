export function createFakeScreen() {
  const fake = {
    isBrightnessMaximized: false,
    isKeptAwake: false,
    async maximizeBrightness(): Promise<void> {
      fake.isBrightnessMaximized = true;
    },
    async restoreBrightness(): Promise<void> {
      fake.isBrightnessMaximized = false;
    },
    setKeepAwake(isEnabled: boolean): void {
      fake.isKeptAwake = isEnabled;
    },
  };
  return fake;
}
