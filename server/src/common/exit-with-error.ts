/** Ends a failed start with the error's message alone, which names the setting to fix. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
