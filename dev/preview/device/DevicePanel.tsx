import { type CSSProperties, type ReactElement, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import type { SettingsStore } from './settingsStore';

const SELECTS = [
  {
    name: 'permission',
    label: 'Permission',
    options: { undetermined: 'Not asked', always: 'Always', whileInUse: 'While using', denied: 'Denied' },
  },
  { name: 'movement', label: 'Movement', options: { driving: 'Driving', parked: 'Parked', manual: 'No signal' } },
] as const;

const CHECKBOXES = [
  { name: 'isOnline', label: 'Online' },
  { name: 'isLocationEnabled', label: 'Location on' },
  { name: 'isPrecise', label: 'Precise' },
  { name: 'isCameraAllowed', label: 'Camera' },
] as const;

const styles = {
  panel: { colorScheme: 'dark', background: 'Canvas', color: 'CanvasText', font: '12px system-ui, sans-serif' },
  summary: { cursor: 'pointer', lineHeight: '24px', paddingInline: 12 },
  controls: { display: 'flex', flexWrap: 'wrap', gap: '8px 16px', padding: '4px 12px 12px' },
  label: { display: 'flex', alignItems: 'center', gap: 6 },
} satisfies Record<string, CSSProperties>;

function DevicePanel({ store }: { store: SettingsStore }): ReactElement | null {
  const settings = useSyncExternalStore(store.subscribe, store.getSettings);
  if (!settings.isPanelVisible) return null;

  return (
    <details style={styles.panel}>
      <summary style={styles.summary}>Simulated phone{settings.isOnline ? '' : ' (offline)'}</summary>
      <div style={styles.controls}>
        {SELECTS.map(({ name, label, options }) => (
          <label key={name} style={styles.label}>
            {label}
            <select value={settings[name]} onChange={({ target }) => store.updateSettings({ [name]: target.value })}>
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
        {CHECKBOXES.map(({ name, label }) => (
          <label key={name} style={styles.label}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={({ target }) => store.updateSettings({ [name]: target.checked })}
            />
            {label}
          </label>
        ))}
      </div>
    </details>
  );
}

/** The panel takes its own row above the app, so it never covers a control. */
export function mountDevicePanel(store: SettingsStore): void {
  const container = document.createElement('aside');
  document.body.prepend(container);
  Object.assign(document.body.style, { display: 'flex', flexDirection: 'column' });
  document.getElementById('root')?.style.setProperty('min-height', '0');
  createRoot(container).render(<DevicePanel store={store} />);
}
