/** Runs a process entry point. A failure prints one line and exits with status 1. */
export const runCommand = async (
  command: () => Promise<void>,
): Promise<void> => {
  try {
    await command();
  } catch (error) {
    // An AggregateError from a refused connection has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(message || code);
    process.exit(1);
  }
};
