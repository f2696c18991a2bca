import type { ReactElement } from 'react';
import { useObservable, useValue } from '../storage/hooks';
import { BannerHost } from '../ui/BannerHost';
import { ImageUriContext } from '../ui/ImageUriContext';
import { LocalSelectionScreen } from './localSelection/LocalSelectionScreen';
import { LOCAL_SELECTION } from './localSelection/localSelectionState';
import { ParentNavigator } from './navigation/ParentNavigator';
import type { ParentClient } from './parentClient';
import { ParentClientContext } from './ParentClientContext';

export function ParentApp({ client }: { client: ParentClient }): ReactElement {
  const getImageUri = useObservable(client.images);
  const localSelection = useValue(client.store, LOCAL_SELECTION);
  return (
    <ParentClientContext value={client}>
      <ImageUriContext value={getImageUri}>
        {localSelection ? (
          <LocalSelectionScreen state={localSelection} />
        ) : (
          <BannerHost>
            <ParentNavigator />
          </BannerHost>
        )}
      </ImageUriContext>
    </ParentClientContext>
  );
}
