import { httpsCallable } from 'firebase/functions';
import {
  plainJson,
  type ActionName,
  type Answer,
  type Call,
} from '../../domain';
import type { Backend } from '../services';

export async function callServer<Name extends ActionName>(
  { functions }: Backend,
  call: Call<Name>,
) {
  const { data } = await httpsCallable<Call<Name>, Answer<Name>>(
    functions,
    'api',
  )(plainJson(call));
  return data;
}
