import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const TITLE = 'What is stored where';
const LOCATIONS = [
  {
    icon: Smartphone,
    title: 'On this phone',
    subtitle:
      'Your kitchen, saved menus, photos, plates and notes. A backup moves them to a new phone.',
  },
  {
    icon: Cloud,
    title: 'On our server',
    subtitle:
      'Your email, the nickname, your devices and your subscription status. Sent menus, with their photos and choices, are deleted after 30 days.',
  },
  {
    icon: Tablet,
    title: 'On the tablet',
    subtitle: 'The current menu, its pictures and the last choices. Unpairing erases them.',
  },
];

export function StorageInfoRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ShieldCheck}
        title={TITLE}
        subtitle="Phone, server and tablet"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Card isList>
          {LOCATIONS.map((location) => (
            <ListRow key={location.title} {...location} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
