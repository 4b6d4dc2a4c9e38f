import { z } from 'zod';
import { idSchema, textSchema, type Done } from '../core';
import { devicePlatforms } from './records';

export const glanceRequests = {
  registerDevice: z.object({
    deviceId: idSchema,
    model: textSchema(100),
    platform: z.enum(devicePlatforms),
    /** The one that the phone holds. It is kept while it is good, since a watch may not hear of a new one for hours. */
    glanceToken: z.string().max(2000).optional(),
  }),
  forgetDevice: z.object({ deviceId: idSchema }),
  handBackToken: z.object({ glanceTokenHash: idSchema }),
};

export interface GlanceReplies {
  registerDevice: { glanceToken: string; glanceTokenHash: string };
  forgetDevice: Done;
  handBackToken: Done;
}
