import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { getDevicePath, type DeviceName } from '../../devProtocol';
import { readOfflineSetting, writeOfflineSetting } from '../offlineSetting';
import { DEVICES, getDeviceWindow, restartDevice } from './devices';

export function DeviceControls({ deviceName }: { deviceName: DeviceName }): ReactElement {
  const [isOffline, setIsOffline] = useState(() => readOfflineSetting(deviceName));
  const { label } = DEVICES[deviceName];
  const Icon = deviceName === 'phone' ? Smartphone : Tablet;

  function toggleOffline(): void {
    setIsOffline(!isOffline);
    writeOfflineSetting(deviceName, !isOffline);
    getDeviceWindow(deviceName).services?.network.setOffline(!isOffline);
  }

  return (
    <div className="device-controls" role="group" aria-label={label}>
      <h2>
        <Icon size={18} aria-hidden /> {label}
      </h2>
      <label className="switch">
        Online
        <input type="checkbox" role="switch" checked={!isOffline} onChange={toggleOffline} />
      </label>
      <div className="button-row">
        <button className="button" onClick={() => restartDevice(deviceName)}>
          <RotateCw size={16} aria-hidden /> Restart
        </button>
        {/* Opens in this tab, because two running copies of a device would share one database. */}
        <a className="button" href={getDevicePath(deviceName)}>
          <ExternalLink size={16} aria-hidden /> Open alone
        </a>
      </div>
    </div>
  );
}
