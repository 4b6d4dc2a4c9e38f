import type { AuthMethod } from '../../../domain';
import { signedInEmail, signInAgainWithProof } from '../../api/signIn';
import { useLinkSender } from '../../auth/useLinkSender';
import { useProof } from '../../auth/useProof';
import { Button, ProblemNotice, Sheet, Text } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { ProviderProof } from '../../services/identity';
import { methodLooks } from '../security/methodLooks';

type Props = {
  visible: boolean;
  methods: AuthMethod[];
  onProved: (proof: ProviderProof) => void;
  onClose: () => void;
};

export function ProofSheet({ visible, methods, onProved, onClose }: Props) {
  const { backend } = useServices();
  const proving = useProof(signInAgainWithProof);
  const mailing = useLinkSender();
  const problem = proving.problem ?? mailing.problem;

  async function confirmWith(method: AuthMethod) {
    proving.clearProblem();
    mailing.clearProblem();
    if (method === 'email') {
      if (await mailing.send(signedInEmail(backend) ?? '')) {
        onClose();
      }
      return;
    }
    const { reply: proof } = await proving.run(method);
    if (proof) {
      onProved(proof);
      onClose();
    }
  }

  return (
    <Sheet title="Confirm it’s you" visible={visible} onClose={onClose}>
      <Text tone="muted">
        Sign in once more, so that nobody else can do this from your phone.
        Nothing is deleted yet.
      </Text>
      <ProblemNotice problem={problem} />
      {methods.map(method => (
        <Button
          key={method}
          variant={method === 'apple' ? 'apple' : 'outline'}
          icon={methodLooks[method].icon}
          label={
            method === 'email'
              ? 'Email me a link'
              : `Continue with ${methodLooks[method].name}`
          }
          onPress={() => confirmWith(method)}
        />
      ))}
    </Sheet>
  );
}
