import { getChosenFoods } from '@child-meal-menu/contracts/menu';
import type { ReactElement } from 'react';
import { SentView } from '../selection/SentView';
import { useObservable, useReader } from '../storage/hooks';
import { useRenderAt } from '../time/useRenderAt';
import { ImageUriContext } from '../ui/ImageUriContext';
import type { ChildClient } from './childClient';
import { getChildView } from './childView';
import { DeliveryIcon } from './DeliveryIcon';
import { MenuScreen } from './MenuScreen';
import { NewMenuPicture } from './NewMenuPicture';
import { PictureMessage } from './PictureMessage';
import { PutAwayPicture } from './PutAwayPicture';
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
        <PictureMessage
          key={view.type}
          renderPicture={(width) => <NewMenuPicture width={width} />}
          title="New menu"
          message="Your grown-up sent a new menu."
        />
      );
    case 'menu':
      return <MenuScreen key={view.menu.id} client={client} menu={view.menu} />;
    case 'cancelledCard':
      return (
        <PictureMessage
          key={view.type}
          renderPicture={(width) => <PutAwayPicture width={width} />}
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
