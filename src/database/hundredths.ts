import Decimal from "decimal.js";

/** Converts an amount or a percentage to the integer that is stored. */
export function toHundredths(value: Decimal): number {
  const hundredths = value.times(100);
  if (!hundredths.isInteger() || hundredths.abs().greaterThan(Number.MAX_SAFE_INTEGER)) {
    throw new RangeError(`value must be a safe integer of hundredths, received ${value.toFixed()}`);
  }
  return hundredths.toNumber();
}

export function fromHundredths(hundredths: number): Decimal {
  return new Decimal(`${hundredths}e-2`);
}
