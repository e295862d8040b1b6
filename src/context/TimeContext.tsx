import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {getLocalDate} from '../domain/dates';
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
  now: number;
}

interface TimeContextValue extends Omit<DeviceTime, 'now'> {
  refreshTime(): void;
  /** Like `refreshTime`, but only renders if `today` or `timezone` changed. */
  refreshDate(): void;
}

const TimeContext = createContext<TimeContextValue | null>(null);
const NowContext = createContext<number | null>(null);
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
  const refreshDate = useCallback(() => {
    const next = readDeviceTime(services);
    setTime(previous =>
      previous.today === next.today && previous.timezone === next.timezone
        ? previous
        : next,
    );
  }, [services]);

  useForegroundListener(refreshTime);
  useEffect(() => {
    const delayMs = TICK_INTERVAL_MS - (time.now % TICK_INTERVAL_MS);
    const timer = setTimeout(refreshTime, delayMs);
    return () => clearTimeout(timer);
  }, [time, refreshTime]);

  const {now, today, timezone, region, uses24HourClock} = time;
  const value = useMemo(
    () => ({
      today,
      timezone,
      region,
      uses24HourClock,
      refreshTime,
      refreshDate,
    }),
    [today, timezone, region, uses24HourClock, refreshTime, refreshDate],
  );
  const formatters = useMemo(
    () => createFormatters({region, uses24HourClock, today, timezone}),
    [region, uses24HourClock, today, timezone],
  );

  return (
    <TimeContext value={value}>
      <FormattersContext value={formatters}>
        <NowContext value={now}>{children}</NowContext>
      </FormattersContext>
    </TimeContext>
  );
}

export function useTime(): TimeContextValue {
  return useRequiredContext(TimeContext, 'TimeProvider');
}

/** Returns milliseconds since the Unix epoch. The caller renders every minute. */
export function useNow(): number {
  return useRequiredContext(NowContext, 'TimeProvider');
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'TimeProvider');
}
