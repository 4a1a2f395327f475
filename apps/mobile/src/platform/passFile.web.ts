/** A browser keeps no copy of its own. */
export function deletePassFile(): void {}

export async function sharePassFile(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/vnd.apple.pkpass' }));
  Object.assign(document.createElement('a'), { href, download: 'Ticket.pkpass' }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
