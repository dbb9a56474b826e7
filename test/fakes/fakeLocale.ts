export function createFakeLocale() {
  const fake = {
    languageCodes: ['en'],
    currencyCodes: ['KRW'],
    getLanguageCodes: (): string[] => fake.languageCodes,
    getCurrencyCodes: (): string[] => fake.currencyCodes,
  };
  return fake;
}
