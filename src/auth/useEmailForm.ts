import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requests } from '../../domain';
import { useAwaitedEmail, useLinkSender } from './useLinkSender';

/** Asks for an address, starting from the last one, and mails it a link. */
export function useEmailForm(onSent: (email: string) => void) {
  const { send, isBusy, problem } = useLinkSender();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requests.sendSignInLink),
    defaultValues: { email: useAwaitedEmail() ?? '' },
  });
  const submit = handleSubmit(async ({ email }) => {
    if (await send(email)) {
      onSent(email);
    }
  });

  return { control, submit: () => submit(), isBusy, problem };
}
