import { useRoute } from '@react-navigation/native';

import { useRootNavigation } from '@/shared/routes';

/** Returns a function that opens a Learn topic above the current screen, which keeps its simulation. */
export function useOpenTopic(): (topicId: string) => void {
  const navigation = useRootNavigation();
  const isFromTutorial = useRoute().name === 'TutorialRunner';

  return (topicId) => navigation.navigate('Article', { topicId, isFromTutorial });
}
