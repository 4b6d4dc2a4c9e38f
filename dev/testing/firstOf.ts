import { listenTo, type Feed } from '../../src/api/feeds';
import type { Backend } from '../../src/services';

export const firstOf = <Data>(backend: Backend, feed: Feed<Data>) =>
  new Promise<Data>((resolve, fail) => {
    const listener = listenTo(backend, feed, {
      deliver(data) {
        listener.stop();
        resolve(data as Data);
      },
      fail,
    });
  });
