import { interpolate } from '@/core/scene/drawing/paths';
import type { Light, PaletteId, Scene } from '@/core/scene/scene';

export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  farLand: string;
  nearLand: string;
  shadow: string;
  meadow: string;
  sun: string;
  foliage: string;
}

type PaletteRow = [
  zenith: string,
  sky: string,
  horizon: string,
  farLand: string,
  nearLand: string,
  shadow: string,
  meadow: string,
];

const PALETTE_ROWS: Record<PaletteId, Record<Light, PaletteRow>> = {
  teal: {
    dawn: ['#6DBBCB', '#C4E5DC', '#FFE9C0', '#7DB8BC', '#2F8590', '#124A58', '#7CBF9C'],
    day: ['#5FBDD8', '#ADE2E8', '#F1FAEE', '#74B8C6', '#22808F', '#0F4656', '#68C19C'],
    sunset: ['#2F86A0', '#9FCDBD', '#FFCE8E', '#639FA3', '#23707E', '#0E3C4C', '#6AAA86'],
    dusk: ['#17496A', '#4896A4', '#F3D9B8', '#458799', '#1B5A6E', '#0A2F42', '#43928A'],
    night: ['#061E32', '#0F475E', '#4AA0A2', '#24697C', '#104458', '#062133', '#257070'],
  },
  amber: {
    dawn: ['#E8A98C', '#FBD4A6', '#FFF3CB', '#DFA27F', '#B5683F', '#5E2F22', '#E0AC55'],
    day: ['#7DBFDD', '#D6E7DF', '#FFEFC4', '#E0B07C', '#C07236', '#5F3320', '#E6B94E'],
    sunset: ['#D45F5A', '#F79E60', '#FFE29A', '#D97E5C', '#9C4634', '#4A1F22', '#D4883C'],
    dusk: ['#473462', '#B8645E', '#FCC27A', '#A55E5A', '#6E353E', '#321728', '#AC633C'],
    night: ['#1E1732', '#522E46', '#CC7A48', '#774048', '#472536', '#1F1020', '#824A34'],
  },
  blue: {
    dawn: ['#7BA4E6', '#C9D6F4', '#FFE6C6', '#93A9DE', '#4869BA', '#22356F', '#7FB0B4'],
    day: ['#8FC2F8', '#CBE4FD', '#F4F8FB', '#8FB2EA', '#3F70CE', '#1D3C82', '#72B4C0'],
    sunset: ['#3558B4', '#9CA8DE', '#FFCB96', '#7586CA', '#3A4E9F', '#1A2459', '#5F88AE'],
    dusk: ['#1A2C72', '#4C6CC0', '#F2C6BC', '#5670BC', '#2A408E', '#121D4E', '#4468A8'],
    night: ['#08122C', '#172C60', '#3F66AC', '#2C4C92', '#172E64', '#09142F', '#28518A'],
  },
  violet: {
    dawn: ['#9C8CDE', '#E4C6E6', '#FFE8C8', '#B39BD8', '#7458B4', '#3A2A70', '#9E9AD0'],
    day: ['#98A2F2', '#D5D2FA', '#FDF1F2', '#AD9EE6', '#7059C4', '#372A7A', '#8FBDB4'],
    sunset: ['#7650B8', '#E58CB8', '#FFD3A0', '#B878BA', '#71429F', '#351D5E', '#A06CB4'],
    dusk: ['#4F43A8', '#AC84CC', '#FBC6B4', '#9474C0', '#54409A', '#261C58', '#7A62B8'],
    night: ['#120E36', '#30226C', '#8058B0', '#4C3892', '#2C2068', '#130D34', '#4A3C92'],
  },
  rose: {
    dawn: ['#DE9CC0', '#FAD0D4', '#FFEED2', '#DD9FB8', '#B05888', '#5E2650', '#DE9C9E'],
    day: ['#A6C2F0', '#F3D9EA', '#FFF3EC', '#DCA4C6', '#B85A92', '#612856', '#A8C496'],
    sunset: ['#B84C8E', '#F78FA0', '#FFD9A8', '#D6749A', '#993A74', '#4C1945', '#CC6E86'],
    dusk: ['#502C70', '#BC5E98', '#FDBDB0', '#A55690', '#6E2C68', '#341438', '#A04E80'],
    night: ['#200F30', '#521E52', '#BC5A86', '#763268', '#481C4A', '#210C27', '#77345F'],
  },
  green: {
    dawn: ['#86C6B8', '#D8EBC4', '#FFF0BA', '#94C29C', '#43905E', '#1A4D38', '#A0CB68'],
    day: ['#69BCEA', '#BCE5EE', '#F5FADD', '#86C2A2', '#35925C', '#154C36', '#98D05E'],
    sunset: ['#4E9A94', '#D2D592', '#FFD27E', '#8AA874', '#40784A', '#193D2C', '#94AE4A'],
    dusk: ['#1E4E58', '#5C9C86', '#F2E0A0', '#528E76', '#23604A', '#0D3029', '#54945A'],
    night: ['#071F26', '#10463F', '#56A07A', '#286A56', '#124438', '#06211E', '#2E7048'],
  },
};

const SUN_COLORS: Record<Light, string> = {
  dawn: '#FFFBE6',
  day: '#FFF6D6',
  sunset: '#FFF3CC',
  dusk: '#FFF1D2',
  night: '#EEF3FF',
};

const FOLIAGE_COLORS: Record<PaletteId, string> = {
  teal: '#56B48C',
  amber: '#EE8434',
  blue: '#58B49C',
  violet: '#CE98E8',
  rose: '#FBA6C4',
  green: '#78BC4C',
};

export function getPalette({ palette, light }: Scene): Palette {
  const [zenith, sky, horizon, farLand, nearLand, shadow, meadow] = PALETTE_ROWS[palette][light];
  const [sun, foliage] = [SUN_COLORS[light], FOLIAGE_COLORS[palette]];
  return { zenith, sky, horizon, farLand, nearLand, shadow, meadow, sun, foliage };
}

/** Blends two #RRGGBB colours. A `fraction` of 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((start) => {
    const parseChannel = (color: string): number => parseInt(color.slice(start, start + 2), 16);
    const value = Math.round(interpolate(parseChannel(from), parseChannel(to), fraction));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
