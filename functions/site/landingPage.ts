import type { Response } from 'express';
import { anchor, element, sendFramed, type Link } from './pageFrame';

/** What a link shows when it opens in a browser and not in the app. Every field is plain text. */
interface LandingPage {
  title: string;
  text: string;
  /** Shown large, for typing into the app. */
  code?: string;
  button?: Link;
  footnote?: string;
}

// The address of such a page is a secret, so it is neither kept nor listed.
const headers = { 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' };

export const sendLandingPage = (
  response: Response,
  { title, text, code, button, footnote }: LandingPage,
) =>
  sendFramed(response.set(headers), {
    title,
    description: text,
    layout: 'landing',
    markup: [
      element('strong', code),
      anchor(button),
      element('small', footnote),
    ],
  });
