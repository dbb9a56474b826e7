export function createFakeClipboard() {
  const fake = {
    text: '',
    readText: async (): Promise<string> => fake.text,
    writeText(text: string): void {
      fake.text = text;
    },
  };
  return fake;
}
