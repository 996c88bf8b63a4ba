import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { View } from 'react-native';

import { Pane } from './Pane';

/** The native stack's own web version hides a covered screen with `display: none`, and its lists lose their place. */
function WebStack(props: Parameters<typeof useNavigationBuilder>[1]) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <Pane key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </Pane>
        ))}
      </View>
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(WebStack);
