import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { MAX_HEADER_FONT_SCALE } from '../../ui/Text';
import type { Tone } from '../../ui/tones';

interface Props {
  label: string;
  /** A screen reader can take a label such as "12/20" for a date. */
  'aria-label': string;
  tone?: Tone;
}

export function HeaderCounter({
  'aria-label': accessibleName,
  ...badgeProps
}: Props): ReactElement {
  return (
    <View accessible role="group" aria-label={accessibleName}>
      <Badge {...badgeProps} maxFontScale={MAX_HEADER_FONT_SCALE} />
    </View>
  );
}
