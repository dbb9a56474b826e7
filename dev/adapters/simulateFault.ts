import { StorageFullError } from '../../src/domain/StorageFullError';
import { deviceStore, type Fault } from '../phone/deviceStore';

/** Throws while fault is selected in the panel. */
export function simulateFault(fault: Exclude<Fault, 'none'>): void {
  if (deviceStore.getState().fault === fault) {
    throw fault === 'storage'
      ? new StorageFullError()
      : new Error(`Simulated fault: ${fault}`);
  }
}
