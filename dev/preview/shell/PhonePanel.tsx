import { useRef, type ReactElement } from 'react';
import { getDevicePath } from '../device/deviceControls';
import { DeviceToolbar } from './DeviceToolbar';

export function PhonePanel({
  hasFirebase,
}: {
  hasFirebase: boolean;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <section aria-label="Phone">
      <div className="phone-case">
        <iframe
          ref={frameRef}
          title="Phone screen"
          src={getDevicePath('phone', { hasFirebase })}
        />
      </div>
      <DeviceToolbar deviceName="phone" frameRef={frameRef} />
    </section>
  );
}
