import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { Adapters } from '../types/adapters.types';
import type { SnackbarMessage, Stores } from './stores';

/** The dependencies that every service receives. */
export interface ServiceContext {
  adapters: Adapters;
  api: ApiClient;
  database: Database;
  i18n: I18n;
  stores: Stores;
  showSnackbar(message: SnackbarMessage): void;
}
