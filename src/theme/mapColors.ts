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

/** Markers by ship status. The light theme's text colours are too alike at a marker's size. */
export const markerColorsByScheme = {
  dark: { inbound: '#19DCE8', at_berth: '#4ADE80', outbound: '#FBBF24', scheduled: '#A1A1AA' },
  light: { inbound: '#0284C7', at_berth: '#15803D', outbound: '#D9660B', scheduled: '#6B7280' },
} satisfies Record<ColorScheme, object>;
