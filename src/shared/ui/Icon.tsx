import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors } from '@/shared/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 22, color = colors.accent }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
