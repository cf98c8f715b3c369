import type { Scheme } from '../../../src/theme/tokens';

const DAY = {
  country: '#E6EFDF',
  field: '#EDF1DE',
  wood: '#CFE5C9',
  block: '#EEF0EE',
  building: '#DEE1E0',
  park: '#CFE9CD',
  tree: '#B7DDB7',
  path: '#F1F8EE',
  water: '#B4D5F4',
  bridge: '#9FADBD',
  kerb: '#D9DDE0',
  street: '#FFFFFF',
  mainKerb: '#E6D9B4',
  mainRoad: '#FFF8E1',
  railway: '#A9B1BC',
  halo: '#FFFFFF',
  streetName: '#5F6B7C',
  areaName: '#465267',
  parkName: '#38734A',
  waterName: '#3B6CA3',
  placeName: '#8A6236',
};

export type Palette = typeof DAY;

const NIGHT: Palette = {
  country: '#111D25',
  field: '#142128',
  wood: '#122A28',
  block: '#141C2D',
  building: '#1D273C',
  park: '#14302C',
  tree: '#193D35',
  path: '#24463F',
  water: '#133259',
  bridge: '#090E19',
  kerb: '#101726',
  street: '#2B3752',
  mainKerb: '#101726',
  mainRoad: '#414E6C',
  railway: '#4C5975',
  halo: '#111928',
  streetName: '#97A6C6',
  areaName: '#BAC6E2',
  parkName: '#79BD9A',
  waterName: '#7FAEE5',
  placeName: '#D2B287',
};

export const PALETTES: Record<Scheme, Palette> = { day: DAY, night: NIGHT };
