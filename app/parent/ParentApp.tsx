import type { ReactElement } from 'react';
import { useObservable } from '../storage/hooks';
import { BannerHost } from '../ui/BannerHost';
import { ImageUriContext } from '../ui/ImageUriContext';
import { ParentNavigator } from './navigation/ParentNavigator';
import type { ParentClient } from './parentClient';
import { ParentClientContext } from './ParentClientContext';

export function ParentApp({ client }: { client: ParentClient }): ReactElement {
  const getImageUri = useObservable(client.images);
  return (
    <ParentClientContext value={client}>
      <ImageUriContext value={getImageUri}>
        <BannerHost>
          <ParentNavigator />
        </BannerHost>
      </ImageUriContext>
    </ParentClientContext>
  );
}
