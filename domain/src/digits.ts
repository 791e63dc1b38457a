const nativeZeros = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0x1c50,
  0xabf0, 0xff10,
];

/** Urdu, Indian and full-width digits, as 0 to 9. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, character => {
    const point = character.charCodeAt(0);
    const zero = nativeZeros.find(start => point >= start && point < start + 10);
    return zero === undefined ? character : String(point - zero);
  });
}

export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** A typed or pasted number without the spaces, dashes, dots and brackets that group it. */
export function compactNumber(text: string): string {
  return toAsciiDigits(withoutInvisibles(text).normalize('NFKC')).replace(
    /[\s\p{Pd}\u2212.()]/gu,
    '',
  );
}
