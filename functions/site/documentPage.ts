import { isString } from 'es-toolkit';
import type { FactList } from '../../domain';
import type { Page } from '../core/pages';
import { anchor, element, sendFramed, type Link } from './pageFrame';
import type { Operator } from './services';

type Paragraph = string | Link | [lead: string, rest: string];

/** All plain text. */
interface Document {
  opening: string;
  /** By their headings. */
  sections: Record<string, Paragraph[]>;
}

export const sectionsOf = (lists: FactList[]): Document['sections'] =>
  Object.fromEntries(
    lists.map(({ title, facts }) => [
      title,
      facts.map(([, name, detail]) => [`${name}.`, detail]),
    ]),
  );

export const mailLink = ({ email }: Operator): Link => ({
  label: email,
  url: `mailto:${email}`,
});

function markupOf(paragraph: Paragraph) {
  if (isString(paragraph)) {
    return element('p', paragraph);
  }
  return Array.isArray(paragraph)
    ? `<p>${element('b', paragraph[0])} ${element('span', paragraph[1])}</p>`
    : anchor(paragraph);
}

/** A public page of headings and paragraphs. */
export const documentPage = (
  { title, path }: { title: string; path: string },
  write: (operator: Operator) => Document,
): Page => ({
  method: 'get',
  path,
  serve({ operator }, _request, response) {
    const { opening, sections } = write(operator);
    sendFramed(response, {
      title,
      description: opening,
      layout: 'document',
      markup: Object.entries(sections).flatMap(([heading, paragraphs]) => [
        element('h2', heading),
        ...paragraphs.map(markupOf),
      ]),
    });
  },
});
