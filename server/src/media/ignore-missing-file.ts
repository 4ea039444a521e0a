/** A `catch` callback for a file operation: returns `undefined` for ENOENT and rethrows any other error. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
