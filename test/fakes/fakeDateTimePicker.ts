export function createFakeDateTimePicker() {
  const results: (Date | null)[] = [];

  return {
    presentation: 'dialog' as const,
    /** Each result closes one dialog. Without one, the user cancels. */
    queueResult(result: Date | null): void {
      results.push(result);
    },
    openDialog: async (): Promise<Date | null> => results.shift() ?? null,
  };
}
