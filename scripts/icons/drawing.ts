import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Page } from '@playwright/test';
import { markShape } from '../../src/components/art/markShape';
import { lightColors } from '../../src/theme/colors';

export const LAUNCH_MARK_POINTS = 120;

const { side, path, strokeWidth } = markShape;
const { brand, accent, white } = lightColors;

export function write(file: string, content: string | Buffer) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

export function svg(content: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${content}</svg>\n`;
}

export function mark(color: string) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function appIcon(cornerRadius: number) {
  const scale = 0.7;
  const margin = (side * (1 - scale)) / 2;
  return svg(`
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${brand}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
  <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="url(#ground)"/>
  <g transform="translate(${margin} ${margin + 1}) scale(${scale})">${mark(white)}</g>
`);
}

export async function writePng(
  page: Page,
  file: string,
  drawing: string,
  width: number,
  height = width,
) {
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<body style="margin:0;display:grid">${drawing}</body>`,
  );
  write(file, await page.screenshot({ omitBackground: true }));
}

/** The app icon at any proportions. */
export const wideIcon = `<div style="height:70vh;padding:15vh 0;display:flex;justify-content:center;background:linear-gradient(to bottom right,${brand},${accent})">${svg(mark(white))}</div>`;
