import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export const parseSwift = (source: string) => parse('swift', source).root();

/** Where the parser gave up, or made up a token that was missing. */
export const syntaxFaults = (node: SgNode): string[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [`line ${node.range().start.line + 1}: ${node.text()}`]
    : node.children().flatMap(syntaxFaults);

/** The source of each member of a struct or an enum. */
export const membersOf = (file: SgNode, name: string) =>
  file
    .findAll({ rule: { kind: 'class_declaration' } })
    .find(type => type.field('name')?.text() === name)
    ?.field('body')
    ?.children()
    .filter(member => member.isNamed())
    .map(member => member.text()) ?? [];
