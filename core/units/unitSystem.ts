export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

// Canada and the UK are officially metric, but their anglers quote inches and pounds.
const IMPERIAL_COUNTRY_CODES = ['US', 'CA', 'GB', 'LR', 'MM'];

/** Returns the initial unit system for an ISO 3166-1 alpha-2 countryCode. */
export const getDefaultUnitSystem = (countryCode: string): UnitSystem =>
  IMPERIAL_COUNTRY_CODES.includes(countryCode.toUpperCase())
    ? 'imperial'
    : 'metric';
