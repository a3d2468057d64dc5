import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const CORNER_RADIUS_RATIO = 0.24;

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image
        source={require('../../../assets/images/brand-mark.png')}
        style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
      />
    </View>
  );
}
