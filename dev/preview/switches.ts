import type { FakeServices } from '../fakes/createFakeServices';
import { ObservableValue } from '../fakes/ObservableValue';

/** A setting of the simulated phone. It survives a reload, which is the preview's relaunch. */
export interface PreviewSwitch {
  label: string;
  optionLabels: string[];
  selectedLabel: ObservableValue<string>;
}

/** The first of `options` is the default. */
function createSwitch<Value>(
  label: string,
  target: ObservableValue<Value>,
  options: Record<string, NoInfer<Value>>,
): PreviewSwitch {
  const storageKey = `switch:${label}`;
  const optionLabels = Object.keys(options);
  const selectedLabel = new ObservableValue('');
  selectedLabel.subscribe(optionLabel => {
    localStorage.setItem(storageKey, optionLabel);
    target.setValue(options[optionLabel]!);
  });
  selectedLabel.setValue(
    optionLabels.find(option => option === localStorage.getItem(storageKey)) ?? optionLabels[0]!,
  );
  return { label, optionLabels, selectedLabel };
}

export function createSwitches(
  services: FakeServices,
  fontScale: ObservableValue<number>,
): PreviewSwitch[] {
  return [
    createSwitch('Network', services.network.isOnline, { Online: true, Offline: false }),
    createSwitch('App state', services.lifecycle.isInForeground, {
      Foreground: true,
      Background: false,
    }),
    createSwitch('Location', services.location.mode, {
      'Not asked': 'notAsked',
      Precise: 'precise',
      Approximate: 'approximate',
      Denied: 'denied',
      Unavailable: 'unavailable',
    }),
    createSwitch('Notifications', services.notifications.isAllowed, {
      Allowed: true,
      Denied: false,
    }),
    createSwitch('Language', services.locale.language, { English: 'en', German: 'de' }),
    createSwitch('Text size', fontScale, { '100%': 1, '135%': 1.35, '200%': 2, '310%': 3.1 }),
  ];
}
