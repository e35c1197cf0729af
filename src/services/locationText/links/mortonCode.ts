/** A position written as the interleaved bits of its two axes, in digits of `alphabet`. */
export interface MortonFormat {
  alphabet: string;
  firstAxis: 'latitude' | 'longitude';
}

export const ALPHANUMERIC_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Returns the centre of the cell as "latitude; longitude". Every digit must be in the alphabet. */
export function decodeMortonCode(code: string, { alphabet, firstAxis }: MortonFormat): string {
  const bitsPerDigit = Math.log2(alphabet.length);
  const bits = [...code].flatMap((digit) => [
    ...alphabet.indexOf(digit).toString(2).padStart(bitsPerDigit, '0'),
  ]);
  const decodeAxis = (axis: MortonFormat['firstAxis'], rangeDeg: number): string => {
    const axisBits = bits.filter((_, index) => (index % 2 === 0) === (axis === firstAxis));
    const fraction = (parseInt(axisBits.join(''), 2) + 0.5) / 2 ** axisBits.length;
    return ((fraction - 0.5) * rangeDeg).toFixed(6);
  };
  return `${decodeAxis('latitude', 180)}; ${decodeAxis('longitude', 360)}`;
}
