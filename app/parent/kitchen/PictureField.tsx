import { findLibraryEntry } from '@child-meal-menu/catalog/library';
import type { Food } from '@child-meal-menu/contracts/food';
import Camera from 'lucide-react-native/icons/camera';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useParentClient } from '../ParentClientContext';
import { importPhoto } from './importPhoto';
import { LibraryPicturePicker } from './LibraryPicturePicker';
import { PhotoFailureNotice, type FailedImport } from './PhotoFailureNotice';
import { PicturePreview } from './PicturePreview';
import { PictureSourceButton } from './PictureSourceButton';
import { TileColorOptions } from './TileColorOptions';

/** Fits two labels at the default text size. With less room, the sources go under the preview. */
const MIN_SOURCES_WIDTH = 120;

type Picture = Pick<Food, 'image' | 'tileColor'>;

interface Props {
  food: Food;
  onChange(picture: Picture): void;
}

export function PictureField({ food, onChange }: Props): ReactElement {
  const client = useParentClient();
  const { fontScale } = useWindowDimensions();
  const [failedImport, setFailedImport] = useState<FailedImport | null>(null);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const libraryFood = findLibraryEntry(food.id)?.food;
  const hasOriginalPicture = food.image.type === 'library' && food.image.libraryId === food.id;

  function setPicture({ image = food.image, tileColor = food.tileColor }: Partial<Picture>): void {
    setFailedImport(null);
    setIsLibraryOpen(false);
    onChange({ image, tileColor });
  }

  function openLibrary(): void {
    Keyboard.dismiss();
    setIsLibraryOpen(true);
  }

  const addPhoto = useAction(async (source: PhotoSource) => {
    const result = await importPhoto(client, source);
    if (result.status === 'stored') setPicture({ image: result.image });
    else if (result.status !== 'cancelled') setFailedImport({ source, failure: result.status });
  }, 'That photo couldn’t be added. Please try again.');

  return (
    <>
      <Card>
        <View style={styles.row}>
          <PicturePreview food={food} isBusy={addPhoto.isBusy} />
          <View style={[styles.sources, { flexBasis: MIN_SOURCES_WIDTH * fontScale }]}>
            <PictureSourceButton
              label="Camera"
              icon={Camera}
              onPress={() => addPhoto.run('camera')}
            />
            <PictureSourceButton
              label="Photos"
              icon={Images}
              onPress={() => addPhoto.run('gallery')}
            />
            <PictureSourceButton label="Library" icon={LayoutGrid} onPress={openLibrary} />
            <PictureSourceButton
              label="Initials"
              icon={CaseUpper}
              onPress={() => setPicture({ image: { type: 'initials' } })}
            />
          </View>
        </View>
        {food.image.type === 'initials' && (
          <TileColorOptions
            value={food.tileColor}
            onChange={(tileColor) => setPicture({ tileColor })}
          />
        )}
        {libraryFood && !hasOriginalPicture && (
          <View style={styles.reset}>
            <Button
              label="Use the original picture"
              icon={RotateCcw}
              variant="text"
              isCompact
              onPress={() => setPicture(libraryFood)}
            />
          </View>
        )}
      </Card>
      {failedImport && <PhotoFailureNotice {...failedImport} />}
      {isLibraryOpen && (
        <LibraryPicturePicker onPick={setPicture} onClose={() => setIsLibraryOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  sources: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
  },
  reset: { marginVertical: -SPACING.sm },
});
