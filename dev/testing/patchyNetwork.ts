import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { noop } from 'es-toolkit';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { HOST, ports, type ServerAddress } from '../addresses';
import { emulatedBackend, signInAs } from '../emulatedBackend';
import { freshId } from './people';

/** Relays connections to a port on loopback. */
async function openLine(toPort: number) {
  const sockets = new Set<Socket>();
  let loss: { cue: string; hasBegun: boolean; report(): void } | undefined;

  const relay = createServer({ noDelay: true }, near => {
    const far = connect({ port: toPort, host: HOST, noDelay: true });
    sockets.add(near);
    near.pipe(far);
    near.on('data', bytes => {
      if (loss && bytes.includes(loss.cue)) {
        loss.hasBegun = true;
      }
    });
    let isDead = false;
    far.on('data', bytes => {
      if (loss?.hasBegun) {
        isDead = true;
        loss.report();
      } else if (!isDead) {
        near.write(bytes);
      }
    });
    far.on('error', noop).on('close', () => isDead || near.end());
    near.on('error', noop).on('close', () => {
      sockets.delete(near);
      far.destroy();
    });
  }).listen(0, HOST);
  await once(relay, 'listening');

  function mend() {
    loss = undefined;
  }

  function cut() {
    sockets.forEach(socket => socket.destroy());
    mend();
  }

  return {
    port: (relay.address() as AddressInfo).port,
    /** From the next request that holds this text, nothing comes back. Resolves when the first reply is lost. */
    deafenAt: (cue: string) =>
      new Promise<void>(report => (loss = { cue, hasBegun: false, report })),
    /** The next connections are sound. Those that lost a reply stay open and silent. */
    mend,
    /** The same, but the phone is told that its connections have gone. */
    cut,
    close() {
      relay.close();
      cut();
    },
  };
}

/** One phone's way to a test server, on which replies can be lost. */
export async function patchyNetwork(address: ServerAddress) {
  // The SDK reports each dropped stream on the console.
  setLogLevel('silent');
  const firestore = await openLine(ports.firestore);
  const functions = await openLine(Number(new URL(address.functionsUrl).port));

  return {
    firestore,
    functions,
    async signIn(uid: string) {
      const backend = emulatedBackend(
        freshId(),
        { ...address, functionsUrl: `http://${HOST}:${functions.port}` },
        inMemoryPersistence,
        firestore.port,
      );
      await signInAs(backend, uid);
      return backend;
    },
    close() {
      firestore.close();
      functions.close();
    },
  };
}
