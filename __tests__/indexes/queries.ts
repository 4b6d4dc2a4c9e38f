import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { compact } from 'es-toolkit';
import ts from 'typescript';
import type { Feed } from '../../src/api/feeds';

export interface QueryShape {
  origin: string;
  collection?: string;
  everywhere: boolean;
  where: [field: string, operator: string][];
  orderBy: [field: string, direction: string][];
}

const root = join(__dirname, '../..');

const sourcesIn = (folder: string) =>
  readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.ts') && !file.includes('.test.'))
    .map(file => ({
      origin: join(folder, file),
      text: readFileSync(join(root, folder, file), 'utf8'),
    }));

type Step = [method: string, ...literals: string[]];

/** `a.b('x').c('y', z)` is `[['b', 'x'], ['c', 'y']]`. */
function stepsOf(node: ts.Node): Step[] {
  return ts.isCallExpression(node) &&
    ts.isPropertyAccessExpression(node.expression)
    ? [
        ...stepsOf(node.expression.expression),
        [
          node.expression.name.text,
          ...node.arguments.filter(ts.isStringLiteral).map(({ text }) => text),
        ],
      ]
    : [];
}

function chainsIn(node: ts.Node): Step[][] {
  const steps = stepsOf(node);
  return steps.some(([method]) => method === 'where' || method === 'orderBy')
    ? [steps]
    : node.getChildren().flatMap(chainsIn);
}

/** Every filtered or ordered query in the functions' source. */
export const serverQueries = (): QueryShape[] =>
  sourcesIn('functions').flatMap(({ origin, text }) =>
    chainsIn(
      ts.createSourceFile(origin, text, ts.ScriptTarget.Latest, true),
    ).map(steps => {
      const [first, name] = steps[0] ?? [];
      const clauses = (method: string) =>
        steps
          .filter(step => step[0] === method)
          .map(([, field = '?', how = 'asc']): [string, string] => [
            field,
            how,
          ]);
      return {
        origin,
        collection: first === 'all' ? name : first,
        everywhere: first === 'all',
        where: clauses('where'),
        orderBy: clauses('orderBy'),
      };
    }),
  );

/** Every list that the app listens to: the exports of `src/api` whose names end in Feed. */
export const appQueries = (): QueryShape[] =>
  sourcesIn('src/api')
    .filter(({ text }) => text.includes('listFeed('))
    .flatMap(({ origin }) =>
      Object.entries<(...key: string[]) => Feed>(require(join(root, origin))),
    )
    .filter(([name]) => name.endsWith('Feed'))
    .map(([origin, describe]) => {
      const {
        path,
        everywhere = false,
        where = [],
        orderBy,
        gone,
      } = describe('a', 'b', 'c');
      return {
        origin,
        collection: basename(path),
        everywhere,
        where: where.map(([field, operator]) => [field, operator]),
        orderBy: compact([gone && ['updatedAt', 'asc'], orderBy]),
      };
    });
