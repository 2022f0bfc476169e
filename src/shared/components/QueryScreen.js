import { useNavigation } from '@react-navigation/native';

import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** Like QueryContent, for `children(data)` that render a whole Screen, as a form with a footer does. */
export function QueryScreen({ query, topBar, children: renderScreen }) {
  const navigation = useNavigation();
  if (query.isSuccess) return renderScreen(query.data);
  return (
    <Screen topBar={topBar ?? <TopBar onBack={navigation.goBack} />}>
      <QueryContent query={query} />
    </Screen>
  );
}
