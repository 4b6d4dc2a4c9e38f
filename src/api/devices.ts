import type { Backend } from '../services';

/** Tells one sign-in from the next, also of the same person. Undefined while it cannot be known. */
export async function presentSignIn({ auth }: Backend) {
  const token = await auth.currentUser
    ?.getIdTokenResult()
    .catch(() => undefined);
  return token && `${token.claims.sub}/${token.claims.auth_time}`;
}
