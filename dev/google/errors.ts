import type { ErrorRequestHandler } from 'express';

const statuses = {
  400: 'INVALID_ARGUMENT',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

export class ApiError extends Error {
  readonly code: keyof typeof statuses;
  readonly reason?: string;

  constructor(code: ApiError['code'], message: string, reason?: string) {
    super(message);
    this.code = code;
    this.reason = reason;
  }
}

/** Answers in Google's envelope. Whatever a schema or the body parser threw is a bad request. */
export const answerError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  const { code, message, reason } =
    error instanceof ApiError ? error : new ApiError(400, String(error));
  const details = reason && [
    {
      '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
      reason,
      domain: 'googleapis.com',
    },
  ];
  response
    .status(code)
    .json({ error: { code, message, status: statuses[code], details } });
};
