import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactElement } from 'react';
import type { PushPermission } from '../../services/Push';
import { useServices } from '../../services/ServicesContext';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';

const STATUS_LABELS: Record<PushPermission, string> = {
  granted: 'On, for when choices are ready',
  undetermined: 'Off. Tap to turn them on.',
  denied: 'Off in this phone’s settings. Choices show when you open the app.',
};

export function NotificationsRow(): ReactElement {
  const { lifecycle, links, logger, push } = useServices();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      push
        .getPermission()
        .then(setPermission, (error: unknown) => logger.logError('getPermission failed', error));
    }
    readPermission();
    return lifecycle.addForegroundListener(readPermission);
  }, [lifecycle, logger, push]);

  // The system shows its prompt once. After that, only its settings change the permission.
  const changePermission = useAction(() =>
    permission === 'undetermined'
      ? push.requestPermission().then(setPermission)
      : links.openSystemSettings(),
  );

  return (
    <ListRow
      icon={permission === 'denied' ? BellOff : Bell}
      title="Notifications"
      subtitle={permission ? STATUS_LABELS[permission] : undefined}
      onPress={changePermission.run}
    />
  );
}
