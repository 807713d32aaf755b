export const TYPE_CODES = [
  'ESTJ',
  'ESTP',
  'ESFJ',
  'ESFP',
  'ENTJ',
  'ENTP',
  'ENFJ',
  'ENFP',
  'ISTJ',
  'ISTP',
  'ISFJ',
  'ISFP',
  'INTJ',
  'INTP',
  'INFJ',
  'INFP',
] as const;

export type TypeCode = (typeof TYPE_CODES)[number];

export function toTypeCode(letters: string[]): TypeCode {
  const typeCode = TYPE_CODES.find((code) => code === letters.join(''));
  if (!typeCode) throw new Error(`letters "${letters.join('')}" do not form a type code`);
  return typeCode;
}
