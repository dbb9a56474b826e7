import type { PickerMode } from '../../src/types/adapters.types';

export function createFakeDateTimePicker() {
  const answers: (Date | null)[] = [];
  const openedDialogs: { mode: PickerMode; value: Date }[] = [];

  return {
    presentation: 'dialog' as const,
    openedDialogs,
    /** Each answer closes one dialog. Without one, the user cancels. */
    queueAnswer(answer: Date | null): void {
      answers.push(answer);
    },
    async openDialog(mode: PickerMode, value: Date): Promise<Date | null> {
      openedDialogs.push({ mode, value });
      return answers.shift() ?? null;
    },
  };
}
