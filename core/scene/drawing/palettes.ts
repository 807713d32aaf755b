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
    dusk: ['#17496A', '#4896A4', '#F3D9B8', '#39768E', '#1B5A6E', '#0A2F42', '#43928A'],
    night: ['#08243E', '#1C6480', '#7CCBC0', '#17506C', '#10425C', '#062133', '#2F8482'],
  },
  amber: {
    dawn: ['#9FBBD8', '#FBD8B0', '#FFF0BE', '#D39C92', '#B5683F', '#5E2F22', '#E0AC55'],
    day: ['#7DBFDD', '#D6E7DF', '#FFEFC4', '#CFA8A0', '#C8742F', '#5F3320', '#E6B94E'],
    sunset: ['#C4566C', '#F79E60', '#FFE29A', '#C66E6A', '#9C4634', '#4A1F22', '#D0A83E'],
    dusk: ['#473462', '#B8645E', '#FCC27A', '#8C5066', '#6E353E', '#321728', '#A88C3E'],
    night: ['#1F1A44', '#6C3F68', '#F0A066', '#5C3354', '#472540', '#1F1024', '#8A8044'],
  },
  blue: {
    dawn: ['#7BA4E6', '#C9D6F4', '#FFE6C6', '#93A9DE', '#4869BA', '#22356F', '#7FB0B4'],
    day: ['#8FC2F8', '#CBE4FD', '#F4F8FB', '#8FB2EA', '#3F70CE', '#1D3C82', '#72B4C0'],
    sunset: ['#3558B4', '#9CA8DE', '#FFCB96', '#7586CA', '#3A4E9F', '#1A2459', '#62A0A4'],
    dusk: ['#1A2C72', '#6280CE', '#F8CCBC', '#465EAE', '#2A408E', '#121D4E', '#44889E'],
    night: ['#091438', '#234493', '#7FA2DE', '#1B3376', '#142862', '#08122F', '#307490'],
  },
  violet: {
    dawn: ['#9C8CDE', '#E4C6E6', '#FFE8C8', '#B39BD8', '#7458B4', '#3A2A70', '#92C0AC'],
    day: ['#98A2F2', '#D5D2FA', '#FDF1F2', '#AD9EE6', '#7059C4', '#372A7A', '#8FBDB4'],
    sunset: ['#7650B8', '#E58CB8', '#FFD3A0', '#B878BA', '#71429F', '#351D5E', '#84A4A0'],
    dusk: ['#4F43A8', '#AC84CC', '#FBC6B4', '#8566B8', '#54409A', '#261C58', '#5E96A4'],
    night: ['#16104A', '#4A3598', '#C08AD8', '#382980', '#2C2070', '#130D38', '#487EA0'],
  },
  rose: {
    dawn: ['#DE9CC0', '#FAD0D4', '#FFEED2', '#DD9FB8', '#B05888', '#5E2650', '#B4C48C'],
    day: ['#A6C2F0', '#F3D9EA', '#FFF3EC', '#DCA4C6', '#B85A92', '#612856', '#A8C496'],
    sunset: ['#B84C8E', '#F78FA0', '#FFD9A8', '#D6749A', '#993A74', '#4C1945', '#A8A470'],
    dusk: ['#502C70', '#BC5E98', '#FDBDB0', '#924A8A', '#6E2C68', '#341438', '#7A8E7C'],
    night: ['#24124A', '#762E76', '#EE8CA8', '#5A2462', '#481C52', '#210C2B', '#5C7C78'],
  },
  green: {
    dawn: ['#7CC0D0', '#D8EBCC', '#FFEBB0', '#88BCAC', '#43905E', '#1A4D38', '#A0CB68'],
    day: ['#69BCEA', '#BCE5EE', '#F5FADD', '#7CB8B4', '#35925C', '#154C36', '#98D05E'],
    sunset: ['#4FA4C4', '#F2E2B0', '#FFBC78', '#6CA498', '#2F7C56', '#143F30', '#88BC50'],
    dusk: ['#1E4668', '#62A094', '#F8DFA0', '#447E7A', '#23604A', '#0D3029', '#54945A'],
    night: ['#0A2238', '#1C5E64', '#9AD29C', '#164C52', '#11423E', '#06211E', '#3C8652'],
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
