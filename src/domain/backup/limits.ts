/** Below 2^31, because react-native-fs takes file offsets as 32-bit integers. */
export const MAX_BACKUP_BYTES = 2_000_000_000;
export const MAX_MANIFEST_BYTES = 50_000_000;
export const MAX_BACKUP_BENEFITS = 5000;
/** One image per benefit, and the manifest. */
export const MAX_BACKUP_ENTRIES = MAX_BACKUP_BENEFITS + 1;
