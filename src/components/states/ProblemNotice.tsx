import { Notice } from '../content/Notice';

/** Why the last request failed; nothing when it did not. */
export function ProblemNotice({ problem }: { problem?: { message: string } }) {
  return problem && <Notice tone="error" message={problem.message} />;
}
