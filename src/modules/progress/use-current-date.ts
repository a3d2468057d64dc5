import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Refreshes whenever the screen comes into view, because a tab can stay mounted for days. */
export function useCurrentDate(): Date {
  const navigation = useNavigation();
  const [currentDate, setCurrentDate] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = (): void => setCurrentDate(new Date());
    const removeFocusListener = navigation.addListener('focus', refreshDate);
    const appStateSubscription = AppState.addEventListener('change', refreshDate);
    return () => {
      removeFocusListener();
      appStateSubscription.remove();
    };
  }, [navigation]);

  return currentDate;
}
