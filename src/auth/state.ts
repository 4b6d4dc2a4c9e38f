import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { statePart } from '../store/statePart';

const sentLinkSchema = z.object({ email: z.string(), sentAt: z.number() });

type SentLink = z.infer<typeof sentLinkSchema>;

const keptSignInSchema = z.object({
  /** The link that this phone last asked for. Only that address signs in unasked. */
  awaitedLink: sentLinkSchema.nullable(),
  /** What the provider called the person, on its way to their new account. */
  providerName: z.string().nullable(),
  /** Stays set when a sign-in ends without being asked to, so that Sign-in can explain. */
  meansToStay: z.boolean(),
  hasDeletedAccount: z.boolean(),
});

interface SignInState extends z.infer<typeof keptSignInSchema> {
  isAwaitingToken: boolean;
}

const initialState: SignInState = {
  awaitedLink: null,
  providerName: null,
  meansToStay: false,
  hasDeletedAccount: false,
  isAwaitingToken: false,
};

/** What must cross from the signed-out store to a signed-in one, and back. */
const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    linkSent(state, { payload }: PayloadAction<SentLink>) {
      state.awaitedLink = payload;
    },
    providerAnswered(state, { payload }: PayloadAction<string | undefined>) {
      state.providerName = payload ?? null;
    },
    tokenAwaited(state, { payload }: PayloadAction<boolean>) {
      state.isAwaitingToken = payload;
    },
    accountEntered(state) {
      state.awaitedLink = null;
      state.providerName = null;
      state.meansToStay = true;
      state.hasDeletedAccount = false;
    },
    signOutChosen: () => initialState,
    accountDeleted: () => ({ ...initialState, hasDeletedAccount: true }),
  },
});

const accountSchema = z.object({
  isReady: z.boolean(),
  /** The address whose link confirms it for this account, and so switches to no other. */
  emailToConfirm: z.string().nullable(),
  linkSentAt: z.number().optional(),
});

const newAccount: z.infer<typeof accountSchema> = {
  isReady: false,
  emailToConfirm: null,
};

const accountSlice = createSlice({
  name: 'account',
  initialState: newAccount,
  reducers: {
    accountReadied(state) {
      state.isReady = true;
    },
    confirmationAwaited(state, { payload }: PayloadAction<SentLink>) {
      state.emailToConfirm = payload.email;
      state.linkSentAt = payload.sentAt;
    },
    confirmationEnded(state) {
      state.emailToConfirm = null;
    },
  },
});

export const {
  linkSent,
  providerAnswered,
  tokenAwaited,
  accountEntered,
  signOutChosen,
  accountDeleted,
} = signInSlice.actions;
export const { accountReadied, confirmationAwaited, confirmationEnded } =
  accountSlice.actions;

export const authState = {
  signIn: statePart(signInSlice, { per: 'device', schema: keptSignInSchema }),
  account: statePart(accountSlice, {
    per: 'account',
    schema: accountSchema,
  }),
};
