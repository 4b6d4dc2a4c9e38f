import { useEffect, useState } from 'react';
import { INVITE_CODE_LENGTH, readInviteCode } from '../../../domain';
import { isPassing, type Problem } from '../../api/problems';
import { useAction, useAnswer } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { editCode } from './editCode';

const slip = (message: string): Problem => ({ reason: 'badRequest', message });

export function useJoin({
  navigation,
  route: { params },
}: ScreenProps<'Join'>) {
  const { run, isBusy } = useAction('joinGroup');
  const [code, setCode] = useState(params?.code ?? '');
  const [setback, setSetback] = useState<Problem>();
  const isLinked = code === params?.code;
  const preview = useAnswer('previewInvite', isLinked ? { code } : undefined);
  const isDeadLink = preview.problem?.reason === 'inviteNotValid' && isLinked;
  const problem = setback ?? (isDeadLink ? preview.problem : undefined);

  // Another invite may be tapped while this screen is open.
  useEffect(() => {
    setCode(params?.code ?? '');
    setSetback(undefined);
  }, [params]);

  function fill(next: string | undefined) {
    setCode(next ?? code);
    setSetback(
      next === undefined
        ? slip('There’s no invite code in what you pasted.')
        : undefined,
    );
  }

  async function joinWith(entered: string) {
    if (entered.length < INVITE_CODE_LENGTH) {
      return setSetback(slip(`A code has ${INVITE_CODE_LENGTH} characters.`));
    }
    fill(entered);
    const outcome = await run({ code: entered });
    if (outcome.problem) {
      setSetback(outcome.problem);
    } else if (navigation.isFocused()) {
      navigation.replace('Group', outcome.reply);
    }
  }

  return {
    code,
    problem,
    preview: preview.data,
    isInvited: isLinked && !problem,
    canRetry: problem !== undefined && isPassing(problem),
    isBusy,
    join: () => joinWith(code),
    type: (text: string) => fill(editCode(code, text)),
    paste: (text: string) => fill(readInviteCode(text)),
    scan(text: string) {
      const scanned = readInviteCode(text);
      return scanned
        ? joinWith(scanned)
        : setSetback(slip('That QR code isn’t a Tallyfork invite.'));
    },
  };
}
