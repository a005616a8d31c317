import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FAILURE_NAMES } from '../devSettings';
import { devSettingsStore } from './devSettingsStore';
import { resetPhone } from './phoneStorage';

const CHOICES = {
  access: ['undetermined', 'denied', 'limited', 'all'],
  platform: ['ios', 'android'],
};

/** A tab on the left edge that edits the dev settings. */
export function DevControl(): ReactNode {
  const settings = useStore(devSettingsStore);
  const { setState } = devSettingsStore;
  if (settings.isControlHidden) return null;

  return (
    <details className="dev-control">
      <summary>dev</summary>
      {(['access', 'platform'] as const).map((name) => (
        <label key={name}>
          {name}
          <select
            value={settings[name]}
            onChange={({ target }) => setState({ [name]: target.value })}
          >
            {CHOICES[name].map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        version
        <input
          size={7}
          defaultValue={settings.appVersion}
          onBlur={({ target }) => setState({ appVersion: target.value })}
        />
      </label>
      <label>
        offline
        <input
          type="checkbox"
          checked={settings.isOffline}
          onChange={({ target }) => setState({ isOffline: target.checked })}
        />
      </label>
      {FAILURE_NAMES.map((name) => (
        <label key={name}>
          fail {name}
          <input
            type="checkbox"
            checked={settings.failures.includes(name)}
            onChange={() => setState({ failures: xor(settings.failures, [name]) })}
          />
        </label>
      ))}
      <button onClick={resetPhone}>Reset phone</button>
    </details>
  );
}
