import type { SupportTopic } from '@/core/support';

export interface SupportLine {
  kind: 'crisis' | 'abuse';
  name: string;
  /** A string, because leading zeros matter. */
  number: string;
  acceptsText?: boolean;
}

export interface CountrySupport {
  emergencyNumber?: string;
  lines: SupportLine[];
}

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export const SUPPORT_COUNTRY_CODES = [
  'AU',
  'CA',
  'DE',
  'IN',
  'IE',
  'NZ',
  'NO',
  'ES',
  'GB',
  'US',
  'other',
] as const;

export type SupportCountryCode = (typeof SUPPORT_COUNTRY_CODES)[number];

/** Compiled into the app, so that support needs no network. See docs/release-checklist.md. */
export const COUNTRY_SUPPORT: Record<SupportCountryCode, CountrySupport> = {
  AU: {
    emergencyNumber: '000',
    lines: [
      { kind: 'crisis', name: 'Lifeline', number: '13 11 14' },
      { kind: 'abuse', name: '1800RESPECT', number: '1800 737 732' },
    ],
  },
  CA: {
    emergencyNumber: '911',
    lines: [{ kind: 'crisis', name: '9-8-8 Suicide Crisis Helpline', number: '988', acceptsText: true }],
  },
  DE: {
    emergencyNumber: '112',
    lines: [{ kind: 'crisis', name: 'TelefonSeelsorge', number: '0800 111 0 111' }],
  },
  IN: { emergencyNumber: '112', lines: [{ kind: 'crisis', name: 'Tele-MANAS', number: '14416' }] },
  IE: { emergencyNumber: '112', lines: [{ kind: 'crisis', name: 'Samaritans', number: '116 123' }] },
  NZ: {
    emergencyNumber: '111',
    lines: [{ kind: 'crisis', name: '1737, Need to talk?', number: '1737', acceptsText: true }],
  },
  NO: {
    emergencyNumber: '113',
    lines: [
      { kind: 'crisis', name: 'Mental Helse', number: '116 123' },
      { kind: 'crisis', name: 'Kirkens SOS', number: '22 40 00 40' },
    ],
  },
  ES: { emergencyNumber: '112', lines: [{ kind: 'crisis', name: 'Línea 024', number: '024' }] },
  GB: {
    emergencyNumber: '999',
    lines: [
      { kind: 'crisis', name: 'Samaritans', number: '116 123' },
      { kind: 'abuse', name: 'National Domestic Abuse Helpline (England)', number: '0808 2000 247' },
    ],
  },
  US: {
    emergencyNumber: '911',
    lines: [
      { kind: 'crisis', name: '988 Suicide & Crisis Lifeline', number: '988', acceptsText: true },
      { kind: 'abuse', name: 'National Domestic Violence Hotline', number: '1-800-799-7233' },
    ],
  },
  other: { lines: [] },
};

export function toSupportCountryCode(regionCode: string | null | undefined): SupportCountryCode {
  return SUPPORT_COUNTRY_CODES.find((code) => code === regionCode) ?? 'other';
}

export function findSupportLine(
  countryCode: SupportCountryCode,
  topic: SupportTopic,
): SupportLine | undefined {
  const expectedKind = topic === 'partner-fear' ? 'abuse' : 'crisis';
  return COUNTRY_SUPPORT[countryCode].lines.find(({ kind }) => kind === expectedKind);
}
