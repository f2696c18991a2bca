import type { Device } from '@child-meal-menu/contracts/device';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useValue } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { describeDeviceStatus } from '../pairing/deviceStatus';
import { removeDevice } from '../pairing/removeDevice';
import { useParentClient } from '../ParentClientContext';
import { DEVICES } from './family';
import { SettingsSection } from './SettingsSection';

export function OtherPhonesSection(): ReactElement {
  const client = useParentClient();
  const now = useNow(MINUTE_MS);
  const otherPhones = useValue(client.store, DEVICES).filter(
    ({ id, role }) => role === 'parent' && id !== client.deviceId,
  );
  const [selectedPhone, setSelectedPhone] = useState<Device | null>(null);
  const removal = useAction(async () => {
    if (selectedPhone) await removeDevice(client, selectedPhone.id);
    setSelectedPhone(null);
  }, 'Couldn’t remove the phone. Check your connection and try again.');
  return (
    <>
      <SettingsSection title="Other phones">
        {otherPhones.length === 0 && (
          <ListRow
            icon={Smartphone}
            title="No other phones"
            subtitle="To add one, sign in on it with your email"
          />
        )}
        {otherPhones.map((phone) => (
          <ListRow
            key={phone.id}
            icon={Smartphone}
            title={phone.name}
            subtitle={describeDeviceStatus(phone, now)}
            trailing={
              <Button
                label="Remove"
                aria-label={`Remove ${phone.name}`}
                variant="text"
                isCompact
                onPress={() => setSelectedPhone(phone)}
              />
            }
          />
        ))}
      </SettingsSection>
      <Text variant="caption" color="textSecondary">
        Every phone gets the tablet’s choices. Kitchens, notes and choices made on a phone stay on
        that phone.
      </Text>
      <ConfirmSheet
        isOpen={selectedPhone !== null}
        title={`Remove ${selectedPhone?.name ?? 'the phone'}?`}
        message="It is signed out and gets no more choices. Its own kitchen and plates stay on it."
        confirmLabel="Remove"
        isDestructive
        isBusy={removal.isBusy}
        onConfirm={removal.run}
        onClose={() => setSelectedPhone(null)}
      />
    </>
  );
}
