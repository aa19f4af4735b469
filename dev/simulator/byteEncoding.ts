// Integers are little-endian; reverse the result for big-endian.

export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

export function encodeUint32(value: number): number[] {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

/** Rounds `value` and saturates it at the field's limits, as a sensor does. */
export function encodeSaturated16(
  value: number,
  min: number,
  max: number,
): number[] {
  return encodeUint16(Math.min(max, Math.max(min, Math.round(value))));
}

/** Ignores separators between bytes, such as colons and spaces. */
export function parseHex(text: string): Uint8Array {
  return Uint8Array.from(text.match(/[0-9a-f]{2}/gi) ?? [], (digits) =>
    parseInt(digits, 16),
  );
}
