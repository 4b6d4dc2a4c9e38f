import express from 'express';
import type { Page } from './pages';
import type { Server } from './server';

export function createSite(server: Server, pages: Page[]) {
  const site = express().disable('x-powered-by');
  for (const { method, path, serve } of pages) {
    site[method](path, async (request, response) => {
      await serve(server, request, response);
    });
  }
  return site;
}
