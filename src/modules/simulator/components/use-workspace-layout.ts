import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE_PT = 700;
const MIN_TALL_PHONE_HEIGHT_PT = 780;

export type WorkspaceLayout = 'tallPhone' | 'shortPhone' | 'landscapePhone' | 'tablet';

export function useWorkspaceLayout(): WorkspaceLayout {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) >= MIN_TABLET_SIDE_PT) return 'tablet';
  if (width > height) return 'landscapePhone';
  return height >= MIN_TALL_PHONE_HEIGHT_PT ? 'tallPhone' : 'shortPhone';
}
