export const RESTORE_CODE_LENGTH = 20;

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Maps each byte to one character. 256 is a multiple of 32, so the mapping has no bias. */
export function encodeRestoreCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) =>
    CROCKFORD_ALPHABET.charAt(byte % CROCKFORD_ALPHABET.length),
  ).join('');
}

/** Inserts a hyphen after every fourth character, as on the payment receipt. */
export function formatRestoreCode(restoreCode: string): string {
  return restoreCode.replace(/.{4}(?!$)/g, '$&-');
}

/** Removes spaces and dashes, and reads O as 0 and I or L as 1, as Crockford base32 specifies. */
export function normaliseRestoreCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\u200B\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the message for the user, or null if the normalised `restoreCode` is well formed. */
export function findRestoreCodeError(restoreCode: string): string | null {
  const invalidCharacter = [...restoreCode].find(
    (character) => !CROCKFORD_ALPHABET.includes(character),
  );
  if (invalidCharacter) return `A restore code never contains “${invalidCharacter}”.`;
  if (restoreCode === '') return 'Enter the code from your receipt.';
  if (restoreCode.length !== RESTORE_CODE_LENGTH) {
    return `A restore code has ${RESTORE_CODE_LENGTH} characters. This one has ${restoreCode.length}.`;
  }
  return null;
}
