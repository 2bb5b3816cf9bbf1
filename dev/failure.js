/** A failure that the developer can act on. */
export class DevError extends Error {}

/** Runs a dev command, and ends it on a `DevError` with the message alone. */
export async function withPlainFailures(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof DevError)) throw error;
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
