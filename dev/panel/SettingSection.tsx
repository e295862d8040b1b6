import {useSyncExternalStore} from 'react';
import type {DevSettings, DevSettingsStore} from '../shell/DevSettingsStore';
import {PanelButton, Section} from './controls';

interface Props<Name extends keyof DevSettings> {
  store: DevSettingsStore;
  name: Name;
  title: string;
  caption?: string;
  valuesByLabel: Record<string, DevSettings[Name]>;
}

/** Offers each possible value of the setting `name`. */
export function SettingSection<Name extends keyof DevSettings>({
  store,
  name,
  title,
  caption,
  valuesByLabel,
}: Props<Name>) {
  const settings = useSyncExternalStore(store.subscribe, store.getSettings);

  return (
    <Section title={title} caption={caption}>
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={settings[name] === value}
          onPress={() => store.updateSettings({[name]: value})}
        />
      ))}
    </Section>
  );
}
