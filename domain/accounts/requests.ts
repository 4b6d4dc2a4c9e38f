import { z } from 'zod';
import type { Done } from '../core';

export const accountRequests = {
  openAccount: z.object({}),
};

export interface AccountReplies {
  openAccount: Done;
}

export const accountRefusals = {};
