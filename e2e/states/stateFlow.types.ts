import type { Preview } from '../support/openPreview';

/** Waits until the phone shows expectedText, scrolls it into view and records the state as name. */
type CaptureState = (name: string, expectedText: string) => Promise<void>;

/** Visits a sequence of states, starting from the first launch. */
type StateFlow = (
  preview: Preview,
  captureState: CaptureState,
) => Promise<void>;

/** Keyed by test title. */
export type StateFlows = Record<string, StateFlow>;
