/** Names each rule that does not hold. */
export const broken = (subject: string, rules: Record<string, boolean>) =>
  Object.entries(rules).flatMap(([rule, holds]) =>
    holds ? [] : `Not so: ${subject} ${rule}`,
  );
