export { expect } from '@playwright/test';
export { expectAccessible } from './expectAccessible';
export { test } from './fixtures';
export type { Phone } from './phone';
export { shoot } from './shoot';
