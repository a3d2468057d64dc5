import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={require('../../../assets/images/brand-mark.png')} style={{ width: size, height: size }} />
    </View>
  );
}
