import type { ParsedMail } from 'mailparser';

export function printMail(message: ParsedMail): void {
  const recipients = [message.to ?? []].flat().map((address) => address.text);
  console.log(
    `\n--- Mail to ${recipients.join(', ')}: ${message.subject}\n${message.text?.trim()}\n---\n`,
  );
}
