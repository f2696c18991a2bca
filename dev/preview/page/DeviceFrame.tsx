import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { getDevicePath, type DeviceName } from '../../devProtocol';
import './DeviceFrame.css';
import { DEVICES } from './devices';

/** Runs the app at the device's real size, and scales the frame down to fit the space. */
export function DeviceFrame({ deviceName }: { deviceName: DeviceName }): ReactElement {
  const { label, width, height, bezelWidth } = DEVICES[deviceName];
  const containerRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(0);

  useLayoutEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const observer = new ResizeObserver(() => {
      const horizontalScale = container.clientWidth / (width + 2 * bezelWidth);
      const verticalScale = container.clientHeight / (height + 2 * bezelWidth);
      setScale(Math.min(1, horizontalScale, verticalScale));
    });
    observer.observe(container);
    return () => observer.disconnect();
  }, [width, height, bezelWidth]);

  return (
    <div ref={containerRef} className="device-container">
      <div
        className={`device-frame ${deviceName}`}
        style={{ padding: bezelWidth, transform: `translate(-50%, -50%) scale(${scale})` }}
      >
        <iframe
          name={deviceName}
          title={label}
          src={getDevicePath(deviceName)}
          width={width}
          height={height}
        />
      </div>
    </div>
  );
}
