import { type StoreApi, useStore } from 'zustand';

import type { StoreStates } from '../services/stores';
import type { Benefit, CalendarDate } from '../types/benefit.types';
import { useServices } from './useServices';

export function useStoreValue<Name extends keyof StoreStates, Value>(
  storeName: Name,
  selectValue: (state: StoreStates[Name]) => Value,
): Value {
  const store: StoreApi<StoreStates[Name]> = useServices().stores[storeName];
  return useStore(store, selectValue);
}

export function useToday(): CalendarDate {
  return useStoreValue('app', state => state.today);
}

export function useBenefits(): Benefit[] {
  return useStoreValue('benefits', state => state.benefits);
}
