import { useStoreValue } from './useStoreValue';

export type ReminderProblem = 'permissionMissing' | 'syncFailed';

export function useReminderProblem(): ReminderProblem | null {
  return useStoreValue('reminders', ({ permissionStatus, hasSyncFailed }) => {
    if (permissionStatus === 'denied' || permissionStatus === 'undetermined') {
      return 'permissionMissing';
    }
    return hasSyncFailed ? 'syncFailed' : null;
  });
}
