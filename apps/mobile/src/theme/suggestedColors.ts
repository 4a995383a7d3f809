import { DEFAULT_ACCENT } from './theme';

/** For a provider with no colour code at hand. None is red, which is kept for alerts. */
export const SUGGESTED_COLORS = [
  { name: 'teal', color: DEFAULT_ACCENT },
  { name: 'green', color: '#3F6212' },
  { name: 'blue', color: '#0369A1' },
  { name: 'indigo', color: '#4338CA' },
  { name: 'plum', color: '#86198F' },
] as const;
