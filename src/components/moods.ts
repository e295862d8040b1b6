import type {IconName} from './Icon';

export interface Mood {
  value: number;
  label: string;
  icon: IconName;
}

export const MOODS: Mood[] = [
  {value: 1, label: 'Heavy', icon: 'weather-pouring'},
  {value: 2, label: 'Uneasy', icon: 'weather-cloudy'},
  {value: 3, label: 'Okay', icon: 'weather-partly-cloudy'},
  {value: 4, label: 'Calm', icon: 'weather-sunset'},
  {value: 5, label: 'Bright', icon: 'white-balance-sunny'},
];

/** Returns the mood for a `value` from 1 to 5, and undefined for any other. */
export function findMood(value: number | null | undefined): Mood | undefined {
  return MOODS.find(mood => mood.value === value);
}
