import type { FakeServices } from '../fakes/createFakeServices';
import { useObservableValue } from '../fakes/ObservableValue';
import type { PreviewSwitch } from './switches';

function SwitchControl({ label, optionLabels, selectedLabel }: PreviewSwitch) {
  return (
    <label>
      {label}
      <select
        name={label}
        value={useObservableValue(selectedLabel)}
        onChange={event => selectedLabel.setValue(event.target.value)}>
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

interface ControlPanelProps {
  services: FakeServices;
  switches: PreviewSwitch[];
}

export function ControlPanel({ services, switches }: ControlPanelProps) {
  const openedUrl = useObservableValue(services.linking.lastOpenedUrl);
  const notifications = useObservableValue(services.notifications.displayed);
  return (
    <>
      <h1>Simulated phone</h1>
      {switches.map(previewSwitch => (
        <SwitchControl key={previewSwitch.label} {...previewSwitch} />
      ))}
      <h2>Last link handed to the system</h2>
      <output>{openedUrl ?? 'None'}</output>
      <h2>Notifications</h2>
      {notifications.length === 0 && 'None'}
      {notifications.map(notification => (
        <button
          key={notification.target.notificationId}
          onClick={() => services.notifications.tapNotification(notification)}>
          {notification.title}
        </button>
      ))}
    </>
  );
}
