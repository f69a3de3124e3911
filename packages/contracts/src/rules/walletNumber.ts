export const WALLET_NUMBER_LENGTH = 8;

/** Luhn's check digit, which catches any one mistyped digit and nearly every swapped pair. */
function checkDigit(body: string): number {
  const sum = [...body].reverse().reduce((total, digit, index) => {
    const weighted = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

export function withCheckDigit(body: string): string {
  return `${body}${checkDigit(body)}`;
}

export function isWalletNumber(digits: string): boolean {
  return (
    digits.length === WALLET_NUMBER_LENGTH &&
    /^\d+$/.test(digits) &&
    withCheckDigit(digits.slice(0, -1)) === digits
  );
}

export function formatWalletNumber(digits: string): string {
  return `${digits.slice(0, 4)} ${digits.slice(4)}`;
}
