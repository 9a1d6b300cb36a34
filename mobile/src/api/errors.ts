import { isAxiosError, isCancel } from 'axios';
import { t } from 'i18next';

import type { ErrorBody } from './generated';

/** An error raised in the app whose message is already translated for the user. */
export class UserFacingError extends Error {}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error body. A proxy's error page is not one. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorBody(error)?.code === code;
}

/** True when a request got no response: no connection, or a timeout. */
export function isNetworkError(error: unknown): boolean {
  return !isCancel(error) && isAxiosError(error) && !error.response;
}

export function isServerError(error: unknown): boolean {
  return (getErrorStatus(error) ?? 0) >= 500;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isNetworkError(error)) {
    return t('common.offline');
  }
  if (isServerError(error)) {
    return t('common.errors.server');
  }
  if (getErrorStatus(error) === 429) {
    return t('common.errors.throttled');
  }
  return getErrorBody(error)?.message ?? t('common.errors.unexpected');
}
