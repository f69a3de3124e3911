/** Nothing on sale is free, so rounding must not say so. */
const MAX_PERCENT = 99;

/** How much is off, as a rounded percentage. Null unless the original price is higher. */
export function discountPercent(price: number, originalPrice?: number | null): number | null {
  if (!originalPrice || originalPrice <= price) return null;
  return Math.min(Math.round(((originalPrice - price) * 100) / originalPrice), MAX_PERCENT);
}
