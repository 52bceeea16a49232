import type { ColorScheme } from './tokens';

export interface MapColors {
  water: string;
  land: string;
  road: string;
  shoreline: string;
}

export const mapColorsByScheme: Record<ColorScheme, MapColors> = {
  dark: { water: '#0C1F29', land: '#26272B', road: '#3A3B41', shoreline: '#3C4A52' },
  light: { water: '#CDE7F0', land: '#F7F6F2', road: '#FFFFFF', shoreline: '#A6C6D2' },
};
