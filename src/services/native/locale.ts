import {getCountry, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../device';

export const locale: DeviceLocale = {
  getTimezone: getTimeZone,
  getRegion: getCountry,
  uses24HourClock,
};
