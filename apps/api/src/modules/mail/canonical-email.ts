const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** The inbox that a lower-case address reaches: without its +tag, and at Gmail without its dots. */
export function canonicalEmail(email: string): string {
  const at = email.lastIndexOf('@');
  const name = email.slice(0, at).replace(/(?<=.)\+.*/, '');
  const domain = email.slice(at + 1);
  return GMAIL_DOMAINS.includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}
