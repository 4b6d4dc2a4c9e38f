import { useState } from 'react';
import { hasAnotherMethod, type AuthMethod } from '../../../domain';
import { linkWithProof } from '../../api/signIn';
import { useProof } from '../../auth/useProof';
import { Button, ProblemNotice, RequestDialog, toast } from '../../components';
import type { Provider } from '../../services/identity';
import { useAction } from '../../store';
import { methodLooks } from './methodLooks';
import { MethodRow } from './MethodRow';

type Props = { provider: Provider; linked: AuthMethod[] };

export function ProviderRow({ provider, linked }: Props) {
  const { name, icon } = methodLooks[provider];
  const isLinked = linked.includes(provider);
  const [isAsking, setAsking] = useState(false);
  const linking = useProof(linkWithProof);
  const removal = useAction('removeSignInMethod');

  async function link() {
    if ((await linking.run(provider)).reply) {
      toast(`${name} is linked`);
    }
  }

  return (
    <>
      <MethodRow method={provider} isLinked={isLinked}>
        {isLinked ? (
          <Button
            small
            variant="outline"
            label="Remove"
            spokenLabel={`Remove ${name}`}
            disabled={!hasAnotherMethod(linked, provider)}
            onPress={() => setAsking(true)}
          />
        ) : (
          <Button
            small
            variant="tinted"
            label="Link"
            spokenLabel={`Link ${name}`}
            busy={linking.isBusy}
            onPress={link}
          />
        )}
      </MethodRow>
      <ProblemNotice problem={linking.problem} />
      <RequestDialog
        visible={isAsking}
        icon={icon}
        title={`Remove ${name}?`}
        message={`You’ll sign in another way. If ${name} has this account’s email address, signing in with it links it again.`}
        confirmLabel="Remove"
        destructive
        request={() => removal.run({ provider })}
        onDone={() => toast(`${name} is removed`)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
