import { useId, type ReactElement } from 'react';
import Svg, { FeColorMatrix, Filter, Image } from 'react-native-svg';

interface Props {
  source: number | { uri: string };
  resizeMode: 'contain' | 'cover';
}

/** Fills its parent. It uses an SVG filter because the grayscale style has no effect on iOS. */
export function GrayscaleImage({ source, resizeMode }: Props): ReactElement {
  const filterId = useId();
  return (
    <Svg width="100%" height="100%">
      <Filter id={filterId}>
        <FeColorMatrix type="saturate" values="0" />
      </Filter>
      <Image
        href={source}
        width="100%"
        height="100%"
        preserveAspectRatio={resizeMode === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
        filter={`url(#${filterId})`}
      />
    </Svg>
  );
}
