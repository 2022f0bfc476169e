import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** On mount, replaces every screen above the tabs with `route`, or with nothing. */
export function StackRedirect({ route }) {
  const navigation = useNavigation();
  const resetStack = useEffectEvent(() => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ routes: route ? [tabsRoute, route] : [tabsRoute] });
  });
  useEffect(() => resetStack(), []);
  return null;
}
