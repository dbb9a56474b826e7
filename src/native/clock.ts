import type { Adapters } from '../types/adapters.types';
import NativeTimeZoneCache from './specs/NativeTimeZoneCache';

export const clock: Adapters['clock'] = {
  getNow() {
    // Hermes caches the UTC offset, and React Native does not reset it when the time zone changes.
    NativeTimeZoneCache.resetCache();
    return new Date();
  },
};
