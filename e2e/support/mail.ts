import { addresses } from './environment';

/** Returns the code in the latest message to email. The API sends it before it responds. */
export async function readSignInCode(email: string): Promise<string> {
  const query = new URLSearchParams({ to: email });
  const response = await fetch(`${addresses.fakeServicesUrl}/mail/latest?${query}`);
  const message = (await response.json()) as { body?: string };
  const code = message.body?.match(/\b\d{6}\b/)?.[0];
  if (code === undefined) {
    throw new Error(`The inbox has no sign-in code for ${email}.`);
  }
  return code;
}
