/* eslint-env jest */

// The emulator can break a stream at random. The first failure is still printed.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
