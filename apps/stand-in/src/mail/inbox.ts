export interface MailMessage {
  to: string;
  text: string;
  /** The six-digit code in the text, if it has one. */
  code: string | null;
}

const MAX_MESSAGES = 2000;

/** Every rider's mail: the backend's sign-in codes, and the office's receipts and codes. */
export class Inbox {
  private readonly messages: MailMessage[] = [];

  deliver(to: string, text: string): void {
    const code = /code is (\d{6})/.exec(text)?.[1] ?? null;
    this.messages.unshift({ to: to.toLowerCase(), text, code });
    this.messages.splice(MAX_MESSAGES);
  }

  /** Newest first. With no address, everyone's. */
  read(to?: string): MailMessage[] {
    return this.messages.filter((message) => !to || message.to === to);
  }
}
