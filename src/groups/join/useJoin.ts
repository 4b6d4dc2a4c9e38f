import { useEffect, useState } from 'react';
import { INVITE_CODE_LENGTH, readInviteCode } from '../../../domain';
import type { Problem } from '../../api/problems';
import { useAction } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { editCode } from './editCode';

const slip = (message: string): Problem => ({ reason: 'badRequest', message });

export function useJoin({
  navigation,
  route: { params },
}: ScreenProps<'Join'>) {
  const { run, isBusy } = useAction('joinGroup');
  const [code, setCode] = useState(params?.code ?? '');
  const [problem, setProblem] = useState<Problem>();

  // Another invite may be tapped while this screen is open.
  useEffect(() => {
    setCode(params?.code ?? '');
    setProblem(undefined);
  }, [params]);

  function fill(next: string | undefined) {
    setCode(next ?? code);
    setProblem(
      next === undefined
        ? slip('There’s no invite code in what you pasted.')
        : undefined,
    );
  }

  async function joinWith(entered: string) {
    if (entered.length < INVITE_CODE_LENGTH) {
      return setProblem(slip(`A code has ${INVITE_CODE_LENGTH} characters.`));
    }
    fill(entered);
    const outcome = await run({ code: entered });
    if (outcome.problem) {
      setProblem(outcome.problem);
    } else if (navigation.isFocused()) {
      navigation.replace('Group', outcome.reply);
    }
  }

  return {
    code,
    problem,
    isBusy,
    join: () => joinWith(code),
    type: (text: string) => fill(editCode(code, text)),
    paste: (text: string) => fill(readInviteCode(text)),
    scan(text: string) {
      const scanned = readInviteCode(text);
      return scanned
        ? joinWith(scanned)
        : setProblem(slip('That QR code isn’t a Tallyfork invite.'));
    },
  };
}
