import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../../services/PhotoPicker';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { PhotoFailure } from './importPhoto';

const SOURCE_NAMES: Record<PhotoSource, string> = { camera: 'the camera', gallery: 'your photos' };

export interface FailedImport {
  source: PhotoSource;
  failure: PhotoFailure;
}

export function PhotoFailureNotice(failedImport: FailedImport): ReactElement {
  const { links } = useServices();
  const openSettings = useAction(() => links.openSystemSettings());
  const message = getMessage(failedImport);
  useAnnouncement(message);
  return (
    <Notice icon={ImageOff} message={message}>
      {failedImport.failure === 'denied' && (
        <Button label="Open phone settings" variant="text" isCompact onPress={openSettings.run} />
      )}
    </Notice>
  );
}

function getMessage({ source, failure }: FailedImport): string {
  switch (failure) {
    case 'denied':
      return `This app isn’t allowed to use ${SOURCE_NAMES[source]}. You can use a library picture or initials instead.`;
    case 'unavailable':
      return `This phone can’t open ${SOURCE_NAMES[source]} right now. You can use a library picture or initials instead.`;
    case 'tooLarge':
      return 'That photo is too large. Choose a smaller one, or take a new photo.';
    case 'invalid':
      return 'That file can’t be read as a photo. Choose a JPEG, PNG or WebP, or take a new photo.';
  }
}
