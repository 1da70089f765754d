/** An error response of the Drive v3 API. */
export class DriveApiError extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
    message = reason,
  ) {
    super(message);
  }

  toJSON() {
    const { status, reason, message } = this;
    return { error: { code: status, message, errors: [{ domain: 'global', reason, message }] } };
  }
}

/** Throws a 400 response with `message` unless `condition` holds. */
export function assertValidRequest(condition: unknown, message: string): asserts condition {
  if (!condition) throw new DriveApiError(400, 'invalidParameter', message);
}
