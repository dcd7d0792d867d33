const PAISE_PER_RUPEE = 100;

/** Groups a string of digits by lakh and crore: '1000000' becomes '10,00,000'. */
export function groupDigits(digits: string): string {
  if (digits.length <= 3) return digits;
  const leadingGroups = digits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ',');
  return `${leadingGroups},${digits.slice(-3)}`;
}

export function formatInteger(value: number): string {
  if (!Number.isSafeInteger(value)) throw new RangeError(`value must be an integer, got ${value}`);
  return `${value < 0 ? '-' : ''}${groupDigits(String(Math.abs(value)))}`;
}

/** 8884879 becomes '₹88,848.79'. */
export function formatRupees(paise: number): string {
  if (!Number.isSafeInteger(paise)) throw new RangeError(`paise must be an integer, got ${paise}`);
  const magnitude = Math.abs(paise);
  const rupees = formatInteger(Math.floor(magnitude / PAISE_PER_RUPEE));
  const fraction = String(magnitude % PAISE_PER_RUPEE).padStart(2, '0');
  return `${paise < 0 ? '-' : ''}₹${rupees}.${fraction}`;
}
