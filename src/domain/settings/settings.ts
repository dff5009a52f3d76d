export const TYPEFACES = ['analog', 'racing', 'seg7', 'seg14'] as const;
export type Typeface = (typeof TYPEFACES)[number];

export const GEAR_COLOURS = ['white', 'amber', 'red', 'green', 'blue', 'violet'] as const;
export type GearColour = (typeof GEAR_COLOURS)[number];

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export interface Settings {
  typeface: Typeface;
  colour: GearColour;
  ledStartRpm: number;
  ledFullRpm: number;
  revMatchEnabled: boolean;
  toleranceRpm: number;
  shiftTonesEnabled: boolean;
  peakHoldS: number;
  speedUnit: SpeedUnit;
  safetyAccepted: boolean;
  lastAdapterId: string | null;
  lastAdapterName: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  typeface: 'racing',
  colour: 'white',
  ledStartRpm: 3000,
  ledFullRpm: 6500,
  revMatchEnabled: true,
  toleranceRpm: 200,
  shiftTonesEnabled: true,
  peakHoldS: 1.5,
  speedUnit: 'kmh',
  safetyAccepted: false,
  lastAdapterId: null,
  lastAdapterName: null,
};
