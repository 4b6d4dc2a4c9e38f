import { tokenize } from 'linkifyjs';

export interface Piece {
  text: string;
  /** Set when the piece is a web address. */
  url?: string;
}

const WEB_ADDRESS = /^https?:\/\//i;

/** The text, cut at its web links. Any other kind of link stays text, so a message cannot dial a number or pay someone. */
export const piecesOf = (body: string): Piece[] =>
  tokenize(body).map(token => {
    const text = token.toString();
    const href = token.toHref('https');
    return token.isLink && WEB_ADDRESS.test(href)
      ? // Keyboards capitalise the first letter, and Android finds no app for "Https".
        { text, url: href.replace(WEB_ADDRESS, start => start.toLowerCase()) }
      : { text };
  });
