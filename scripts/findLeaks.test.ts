import { inProject } from '../dev/stack/folders';
import { findLeaks } from './findLeaks';

const bundle = (runsOn, files, code = '') => ({
  runsOn,
  sources: files.map(file => inProject(file)),
  code,
});

test('a library’s own dev folder is no leak, but ours is', () => {
  expect(
    findLeaks(
      bundle('phone', ['App.tsx', 'node_modules/x/dev/a.js', 'dev/desk.ts']),
    ),
  ).toEqual(['dev/desk.ts']);
});

test('server code belongs only in the server’s bundle', () => {
  const files = ['functions/google/client.ts'];
  expect(findLeaks(bundle('server', files))).toEqual([]);
  expect(findLeaks(bundle('phone', files))).toEqual(files);
});

test('a pasted login or key is found without being repeated', () => {
  expect(
    findLeaks(
      bundle('server', [], '"maya@tallyfork.test", "s3cret"'),
      's3cret',
    ),
  ).toEqual(['a test login', 'a Google key']);
});
