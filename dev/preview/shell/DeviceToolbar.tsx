import { useState, type ReactElement, type RefObject } from 'react';
import { readFlightMode } from '../device/installFlightMode';
import type { DeviceName } from '../device/deviceControls';

interface DeviceToolbarProps {
  deviceName: DeviceName;
  frameRef: RefObject<HTMLIFrameElement | null>;
}

export function DeviceToolbar({
  deviceName,
  frameRef,
}: DeviceToolbarProps): ReactElement {
  const [isInFlightMode, setIsInFlightMode] = useState(() =>
    readFlightMode(deviceName),
  );
  const getFrameWindow = () => frameRef.current?.contentWindow;

  function setFlightMode(isOn: boolean): void {
    getFrameWindow()?.device.setFlightMode(isOn);
    setIsInFlightMode(isOn);
  }

  return (
    <div className="toolbar">
      <label>
        <input
          type="checkbox"
          role="switch"
          checked={isInFlightMode}
          onChange={event => setFlightMode(event.target.checked)}
        />
        Flight mode
      </label>
      <button onClick={() => getFrameWindow()?.device.pressBackButton()}>
        Back
      </button>
      <button onClick={() => getFrameWindow()?.location.reload()}>
        Restart
      </button>
    </div>
  );
}
