/** Callables turn `undefined` into `null` both ways, so absent fields are dropped before sending. */
export const plainJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));
