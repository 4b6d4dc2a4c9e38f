import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  SignIn: undefined;
  Email: undefined;
  Inbox: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> =
  NativeStackScreenProps<SignedOutRoutes, Name>;
