import { t } from 'i18next';

import {
  getErrorBody,
  getErrorMessage,
  getErrorStatus,
  hasErrorCode,
  isNetworkError,
  UserFacingError,
} from '@/api/errors';
import type { BillErrorBody } from '@/api/generated';
import { MAX_BILL_LINE_COUNT, MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';

function getFailureReason(error: unknown): BillErrorBody['reason'] {
  const body: BillErrorBody | undefined = getErrorBody(error);
  return body?.reason;
}

/** True when sending the same source again would fail in the same way. */
export function isSourceError(error: unknown): boolean {
  const status = getErrorStatus(error);
  const isRefused = status === 413 || (status === 422 && getFailureReason(error) !== 'timeout');
  return isRefused || error instanceof UserFacingError;
}

export function describeFailure(error: unknown): string {
  const reason = getFailureReason(error);
  if (reason) {
    return t(`scan.errors.reasons.${reason}`, {
      maxPageCount: MAX_BILL_PAGE_COUNT,
      maxLineCount: MAX_BILL_LINE_COUNT,
      // A newer server may send a reason that has no translation.
      defaultValue: getErrorMessage(error),
    });
  }
  // On Android, a timeout is indistinguishable from any other network error.
  if (isNetworkError(error)) {
    return t('scan.errors.noResponse');
  }
  if (hasErrorCode(error, 'extractor_busy')) {
    return t('scan.errors.busy');
  }
  // The app checks the page count and the text's length, which leaves an empty file.
  if (hasErrorCode(error, 'invalid')) {
    return t('scan.errors.notAnImage');
  }
  return getErrorStatus(error) === 413 ? t('scan.errors.tooLarge') : getErrorMessage(error);
}
