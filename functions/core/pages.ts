import type { Request, Response } from 'express';
import type { Server } from './server';

/** Something served over plain HTTPS on the link host. */
export interface Page {
  method: 'get' | 'post';
  /** In Express's syntax: `/j/:code`. */
  path: string;
  serve(server: Server, request: Request, response: Response): unknown;
}
