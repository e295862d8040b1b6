import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {getLocalDate, type LocalDate} from '../domain/dates';
import type {Services} from '../services/Services';
import {
  createFormatters,
  type Formatters,
  type FormatterSettings,
} from '../utils/formatters';
import {useServices} from './ServicesContext';
import {useForegroundListener} from './useLifecycle';
import {useRequiredContext} from './useRequiredContext';

export const TICK_INTERVAL_MS = 60_000;

interface DeviceTime extends FormatterSettings {
  /** Milliseconds since the Unix epoch, as of the last refresh. */
  now: number;
  today: LocalDate;
  timezone: string;
}

interface TimeContextValue extends DeviceTime {
  refreshTime(): void;
}

const TimeContext = createContext<TimeContextValue | null>(null);
const FormattersContext = createContext<Formatters | null>(null);

function readDeviceTime({clock, locale}: Services): DeviceTime {
  const now = clock.getTime();
  const timezone = locale.getTimezone();
  return {
    now,
    today: getLocalDate(now, timezone),
    timezone,
    region: locale.getRegion(),
    uses24HourClock: locale.uses24HourClock(),
  };
}

/** Reads the clock and locale at the start of each minute and on foreground. */
export function TimeProvider({children}: PropsWithChildren) {
  const services = useServices();
  const [time, setTime] = useState(() => readDeviceTime(services));
  const refreshTime = useCallback(
    () => setTime(readDeviceTime(services)),
    [services],
  );

  useForegroundListener(refreshTime);
  useEffect(() => {
    const delayMs = TICK_INTERVAL_MS - (time.now % TICK_INTERVAL_MS);
    const timer = setTimeout(refreshTime, delayMs);
    return () => clearTimeout(timer);
  }, [time, refreshTime]);

  const value = useMemo(() => ({...time, refreshTime}), [time, refreshTime]);
  const {region, uses24HourClock, today} = time;
  const formatters = useMemo(
    () => createFormatters({region, uses24HourClock, today}),
    [region, uses24HourClock, today],
  );

  return (
    <TimeContext value={value}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </TimeContext>
  );
}

export function useTime(): TimeContextValue {
  return useRequiredContext(TimeContext, 'TimeProvider');
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'TimeProvider');
}
