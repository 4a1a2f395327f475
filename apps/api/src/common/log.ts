/** The only fields that can be logged. None may hold anything that a rider typed or owns. */
const LOGGABLE = [
  'requestId',
  'method',
  'route',
  'status',
  'code',
  'kind',
  'source',
  'reason',
  'edition',
  'count',
  'ms',
  'url',
  'role',
] as const;

export type LogFields = Partial<Record<(typeof LOGGABLE)[number], string | number>>;
type LogLevel = 'info' | 'warn' | 'error';

/** Writes one JSON line for each event, built from an allow-list of fields. */
export class Log {
  constructor(private readonly sink: (line: string) => void = console.log) {}

  write(level: LogLevel, event: string, fields: LogFields = {}): void {
    const allowed = Object.fromEntries(LOGGABLE.map((name) => [name, fields[name]]));
    this.sink(JSON.stringify({ at: new Date().toISOString(), level, event, ...allowed }));
  }
}

/** What can be said of an error whose message may quote a query's parameters or a request. */
export function errorFields(error: unknown): LogFields {
  const { name, code, cause } = Object(error) as Error & { code?: string };
  return { kind: name, code: code ?? (cause as { code?: string } | undefined)?.code };
}
