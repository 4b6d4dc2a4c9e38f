import { join } from 'node:path';
import ts from 'typescript';
import { fieldOverrides } from '../../firestore.indexes.json';

/** Asks the compiler which collections' records have a `purgeAt`. */
function shortLivedCollections() {
  const path = join(__dirname, '../../domain/collections.ts');
  const program = ts.createProgram([path], {
    module: ts.ModuleKind.Preserve,
    target: ts.ScriptTarget.ESNext,
    types: [],
  });
  const checker = program.getTypeChecker();
  const collections = checker.tryGetMemberInModuleExports(
    'collections',
    checker.getSymbolAtLocation(program.getSourceFile(path)),
  );
  return checker
    .getTypeOfSymbol(collections)
    .getProperties()
    .filter(collection => {
      const [locate] = checker.getTypeOfSymbol(collection).getCallSignatures();
      return checker
        .getTypeOfSymbol(locate.getReturnType().getProperty('record'))
        .getNonNullableType()
        .getProperty('purgeAt');
    })
    .map(({ name }) => `${name}.purgeAt`);
}

test('every short-lived collection has its TTL, and no other', () => {
  expect(
    fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(
        ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
      )
      .sort(),
  ).toEqual(shortLivedCollections().sort());
});
