import express from 'express';
import { ensureFullStack } from '.';
import { ports } from '../addresses';
import { Obstacle, runTool } from './command';
import { inStack } from './folders';
import { findChromium, requireFreePorts } from './prerequisites';
import { serve } from './serve';

async function servePreview() {
  const folder = inStack('web');
  if (!(await runTool('vite', ['build', '--outDir', folder]))) {
    throw new Obstacle('The browser app did not build.');
  }
  await serve(express().use(express.static(folder)), ports.preview);
}

/** What a browser needs: the full stack, and the app built as for a release. */
export async function prepareForBrowser() {
  findChromium();
  await requireFreePorts(['preview']);
  await Promise.all([ensureFullStack(), servePreview()]);
}
