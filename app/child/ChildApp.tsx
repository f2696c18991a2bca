import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { SentView } from '../selection/SentView';
import { useObservable, useReader } from '../storage/hooks';
import { ImageUriContext } from '../ui/ImageUriContext';
import type { ChildClient } from './childClient';
import { getChildView } from './childView';
import { DeliveryIcon } from './DeliveryIcon';
import { MenuScreen } from './MenuScreen';
import { PlateMessage } from './PlateMessage';
import { useRenderAt } from '../time/useRenderAt';
import { WaitingScreen } from './WaitingScreen';

export function ChildApp({ client }: { client: ChildClient }): ReactElement {
  return (
    <ImageUriContext value={useObservable(client.images)}>
      <CurrentScreen client={client} />
    </ImageUriContext>
  );
}

function CurrentScreen({ client }: { client: ChildClient }): ReactElement {
  const view = getChildView(useReader(client.store), client.services.clock.now());
  useRenderAt(view.endsAt);

  switch (view.type) {
    case 'waiting':
      return <WaitingScreen lastChoice={view.lastChoice} />;
    case 'newMenuCard':
      return (
        <PlateMessage
          key={view.type}
          icon={RefreshCw}
          title="New menu"
          message="Your grown-up sent a new menu."
        />
      );
    case 'menu':
      return <MenuScreen key={view.menu.id} client={client} menu={view.menu} />;
    case 'cancelledCard':
      return (
        <PlateMessage
          key={view.type}
          icon={Undo2}
          title="Menu put away"
          message="Your grown-up took the menu back."
        />
      );
    case 'sent':
      return (
        <SentView
          title="Sent to your grown-up"
          foods={getChosenFoods(view.lastChoice.menu, view.lastChoice.choice.selections)}
          corner={!view.lastChoice.isDelivered && <DeliveryIcon />}
        />
      );
  }
}
