const LISTEN_ERRORS: Record<string, string> = {
  EADDRINUSE: 'it is in use. Stop what uses it, or set PORT.',
  EACCES: 'this user may not use that port. Set PORT.',
  EADDRNOTAVAIL: 'this machine has no such address. Set HOST.',
};

type SystemError = NodeJS.ErrnoException & { address?: string; port?: number };

function describeError({ syscall, code = '', address, port = 0, message }: SystemError): string {
  const fault = syscall === 'listen' && LISTEN_ERRORS[code];
  return fault ? `Cannot listen on ${address}:${port}: ${fault}` : message;
}

/** Runs a command. A failure ends it with the message alone, which names the cause. */
export function runMain(program: () => Promise<void>): void {
  program().catch((error: Error) => {
    console.error(describeError(error));
    process.exit(1);
  });
}
