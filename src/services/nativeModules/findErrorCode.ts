/** Returns the `code` of a native module's rejection if it is one of `knownCodes`. */
export function findErrorCode<Code extends string>(
  error: unknown,
  knownCodes: readonly Code[],
): Code | undefined {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? knownCodes.find((code) => code === error.code) : undefined;
}
