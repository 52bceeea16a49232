import { useNavigation } from '@react-navigation/native';

import type { ContentReference } from 'src/api/generated';

/** Returns a function that opens the screen for reporting content or blocking its author. */
export function useContentActions(): (content: ContentReference) => void {
  const navigation = useNavigation();
  return (content) => navigation.navigate('ReportContent', content);
}
