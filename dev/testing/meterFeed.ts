import assert from 'node:assert';
import { isEqual, uniqBy, xorWith } from 'es-toolkit';
import { listenTo, type Feed } from '../../src/api/feeds';
import type { Backend } from '../../src/services';

const recordsIn = (data: unknown) => [data ?? []].flat() as { id: string }[];

/** Counts each record that arrives in a feed, changes in it or leaves it. */
export function meterFeed<Data>(backend: Backend, feed: Feed<Data>) {
  const meter = {
    reads: 0,
    data: undefined as Data | undefined,
    ...listenTo(backend, feed, {
      deliver(data) {
        const changed = xorWith(
          recordsIn(meter.data),
          recordsIn(data),
          isEqual,
        );
        meter.reads += uniqBy(changed, ({ id }) => id).length;
        meter.data = data as Data;
      },
      fail: ({ message }) => assert.fail(message),
    }),
  };
  return meter;
}
