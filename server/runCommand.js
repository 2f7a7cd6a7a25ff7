/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class ConfigurationError extends Error {}

export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
