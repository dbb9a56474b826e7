import type { Adapters } from '../../src/types/adapters.types';
import { deviceStore } from '../phone/deviceStore';

export const clock: Adapters['clock'] = {
  getNow: () => new Date(Date.now() + deviceStore.getState().clockOffsetMs),
};
