import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  Simulator: undefined;
  Tutorials: undefined;
  Learn: undefined;
  Progress: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  PatientPicker: undefined;
  Settings: undefined;
  /** `isFromTutorial` hides "Open in simulator", which would end the attempt beneath the article. */
  Article: { topicId: string; isFromTutorial?: boolean };
  TutorialRunner: { tutorialId: string };
  Compare: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
