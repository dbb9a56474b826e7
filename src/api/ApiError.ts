import { isAxiosError } from 'axios';

export type ApiErrorCode =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'invalidRequest'
  | 'rateLimited'
  | 'unavailable';

const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  422: 'invalidRequest',
  429: 'rateLimited',
};
const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number;

  constructor(
    code: ApiErrorCode,
    retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS,
  ) {
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout =
      error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }
  return new ApiError(
    CODES_BY_STATUS[error.response.status] ?? 'unavailable',
    Number(error.response.headers['retry-after']) || undefined,
  );
}
