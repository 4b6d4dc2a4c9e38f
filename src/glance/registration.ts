import { noop, withTimeout } from 'es-toolkit';
import { GLANCE_PATH, HOUR, SECOND } from '../../domain';
import { presentSignIn } from '../api/signIn';
import type { AppThunk } from '../store/createStore';
import { act } from '../store/server/serverApi';
import { deviceRegistered, tokenHandedBack, tokenIssued } from './state';

const REGISTER_EVERY = 6 * HOUR;
const LONGEST_GOODBYE = 5 * SECOND;

/** Tells the server of this phone, if that is due, and hands the surfaces their pass. */
export const registerIfDue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { backend, device, links, surfaces }) => {
    const [signIn, pass] = await Promise.all([
      presentSignIn(backend),
      surfaces.readPass(),
    ]);
    const last = getState().registration;
    const isFresh =
      pass &&
      last.signIn === signIn &&
      Math.abs(Date.now() - last.at) < REGISTER_EVERY;
    if (!signIn || isFresh) {
      return;
    }

    const { id, ...description } = await device.describe();
    const { reply } = await dispatch(
      act('registerDevice', {
        ...description,
        deviceId: id,
        glanceToken: pass?.token,
      }),
    );
    // They may have signed out while the server was answering.
    if (reply && signIn === (await presentSignIn(backend))) {
      await surfaces.handOver({
        endpoint: links.origin + GLANCE_PATH,
        token: reply.glanceToken,
      });
      dispatch(deviceRegistered({ signIn, at: Date.now() }));
      dispatch(tokenIssued(reply.glanceTokenHash));
    }
  };

/** For just before signing out, which a poor connection must not hold up. */
export const forgetThisDevice =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { device }) =>
    withTimeout(async () => {
      const { id } = await device.describe();
      await dispatch(act('forgetDevice', { deviceId: id }));
    }, LONGEST_GOODBYE).catch(noop);

/** Ends the tokens of earlier sign-ins, since the server hears nothing of a sign-out made offline. */
export const handBackTokens =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    for (const glanceTokenHash of getState().tokenHashes.toHandBack) {
      const { problem } = await dispatch(
        act('handBackToken', { glanceTokenHash }),
      );
      if (!problem) {
        dispatch(tokenHandedBack(glanceTokenHash));
      }
    }
  };
