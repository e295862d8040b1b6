import moment from 'moment';
import {useEffect, useState, useSyncExternalStore} from 'react';
import type {DevSettingsStore} from '../shell/DevSettingsStore';
import {PanelButton, Section} from './controls';

const CLOCK_STEPS = [
  {label: '+1 min', duration: {minutes: 1}},
  {label: '+1 hour', duration: {hours: 1}},
  {label: '+1 day', duration: {days: 1}},
  {label: '+7 days', duration: {days: 7}},
  {label: '+30 days', duration: {days: 30}},
];

export function ClockSection({store}: {store: DevSettingsStore}) {
  const {clockOffsetMs} = useSyncExternalStore(
    store.subscribe,
    store.getSettings,
  );
  const [systemTime, setSystemTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setSystemTime(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  const advanceClock = (duration: moment.DurationInputObject) =>
    store.updateSettings({
      clockOffsetMs: clockOffsetMs + moment.duration(duration).asMilliseconds(),
    });

  return (
    <Section
      title="Clock"
      caption={moment(systemTime + clockOffsetMs).format(
        'dddd D MMMM YYYY, HH:mm',
      )}>
      {CLOCK_STEPS.map(({label, duration}) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => advanceClock(duration)}
        />
      ))}
      <PanelButton
        label="Reset"
        onPress={() => store.updateSettings({clockOffsetMs: 0})}
      />
    </Section>
  );
}
