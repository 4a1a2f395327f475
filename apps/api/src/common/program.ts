/** Runs a command. A failure ends it with the message alone, which names the cause. */
export function runProgram(program: () => Promise<void>): void {
  program().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
