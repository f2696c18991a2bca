import Tablet from 'lucide-react-native/icons/tablet';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAction } from '../../ui/useAction';
import { useParentNavigation } from '../navigation/routes';
import { describeDeviceStatus } from '../pairing/deviceStatus';
import { ScreenPinningRow } from '../pairing/ScreenPinningRow';
import { useParentClient } from '../ParentClientContext';
import { getFamily, getTablet, updateFamily } from './family';
import { NicknameRow } from './NicknameRow';
import { SettingsSection } from './SettingsSection';

export function ChildSection(): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const now = useNow(MINUTE_MS);
  const reader = useReader(client.store);
  const tablet = getTablet(reader);
  const setSpeechEnabled = useAction(
    (isSpeechEnabled: boolean) => updateFamily(client, { isSpeechEnabled }),
    'Couldn’t save the setting. Please try again.',
  );
  return (
    <SettingsSection title="Your child">
      <NicknameRow />
      <ListRow
        icon={Tablet}
        title={tablet ? 'Tablet' : 'Pair the tablet'}
        subtitle={
          tablet ? `${tablet.name} · ${describeDeviceStatus(tablet, now)}` : 'No tablet is paired'
        }
        onPress={() => navigation.navigate('PairTablet')}
      />
      <SwitchRow
        icon={Volume2}
        title="Read aloud"
        subtitle="The tablet says food names"
        isOn={getFamily(reader).isSpeechEnabled}
        onChange={setSpeechEnabled.run}
      />
      <ScreenPinningRow />
    </SettingsSection>
  );
}
