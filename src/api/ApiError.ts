/** A failed request. `status` is null when no answer came from the API. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly field: string | null = null,
  ) {
    super(`API request failed with code ${code} and status ${status}.`);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True if the server refused the request, so that repeating it cannot succeed. */
export function isPermanentRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) {
    return false;
  }
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}
