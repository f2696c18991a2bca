import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { DEVICES, getTablet } from '../settings/family';

/** Renders nothing while a tablet is paired, or before the first sync has listed the devices. */
export function NoTabletNotice({ message }: { message: string }): ReactElement | null {
  const navigation = useParentNavigation();
  const reader = useReader(useParentClient().store);
  if (getTablet(reader) || reader.getValue(DEVICES).length === 0) return null;
  return (
    <Notice icon={Tablet} title="No tablet is paired" message={message}>
      <Button
        label="Pair the tablet"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('PairTablet')}
      />
    </Notice>
  );
}
