import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import type { Response } from 'express';
import { legalPages } from '../../domain';
import { markShape } from '../../src/components/art/markShape';
import { pageStyle } from './pageStyle';

export interface Link {
  label: string;
  url: string;
}

interface Framed {
  title: string;
  description: string;
  layout: 'landing' | 'document';
  /** Made with `element` and `anchor`, which keep text as text. */
  markup: string[];
}

export const element = (tag: string, text: string | undefined) =>
  text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '';

export const anchor = (link: Link | undefined) =>
  link ? `<a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>` : '';

const styleHash = createHash('sha256').update(pageStyle).digest('base64');

const headers = {
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${styleHash}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const footer = [legalPages.terms, legalPages.privacy].map(({ title, path }) =>
  anchor({ label: title, url: path }),
);

const htmlOf = ({ title, description, layout, markup }: Framed) =>
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:site_name" content="Tallyfork">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
${element('title', `${title} · Tallyfork`)}
<style>${pageStyle}</style>
</head>
<body class="${layout}">
<header>
<svg aria-hidden="true" width="56" height="56" viewBox="0 0 ${markShape.side} ${markShape.side}" stroke-width="${markShape.strokeWidth}"><path d="${markShape.path}"/></svg>
Tallyfork
</header>
<main>
${element('h1', title)}
${element('p', description)}
${markup.join('\n')}
</main>
<footer>${footer.join('\n')}</footer>
</body>
</html>`;

export function sendFramed(response: Response, page: Framed) {
  response.set(headers).type('html').send(htmlOf(page));
}
