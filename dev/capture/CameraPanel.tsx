import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import './cameraPanel.css';
import {
  getCaptureSettings,
  subscribeToCaptureSettings,
  updateCaptureSettings,
  type CaptureSettings,
} from './settings';
import { SUBJECTS } from './subjects';

interface ChoiceProps<Name extends keyof CaptureSettings> {
  name: Name;
  legend: string;
  options: { value: CaptureSettings[Name]; label: string }[];
}

function Choice<Name extends keyof CaptureSettings>({
  name,
  legend,
  options,
}: ChoiceProps<Name>) {
  const settings = useSyncExternalStore(
    subscribeToCaptureSettings,
    getCaptureSettings,
  );
  return (
    <fieldset>
      <legend>{legend}</legend>
      {options.map(({ value, label }) => (
        <label key={label}>
          <input
            type="radio"
            name={name}
            checked={settings[name] === value}
            onChange={() => updateCaptureSettings({ [name]: value })}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}

/** The stand-in camera's controls, shown beside the app in a wide window. */
export function CameraPanel() {
  return createPortal(
    <aside className="camera-panel">
      <Choice name="subject" legend="On the table" options={SUBJECTS} />
      <Choice
        name="side"
        legend="Side facing up"
        options={[
          { value: 'front', label: 'Front' },
          { value: 'back', label: 'Back' },
        ]}
      />
      <Choice
        name="rotation"
        legend="Phone"
        options={[
          { value: 0, label: 'Upright' },
          { value: 90, label: 'Turned left' },
          { value: -90, label: 'Turned right' },
        ]}
      />
    </aside>,
    document.body,
  );
}
