import { CommonActions, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { screenRequestHandled } from '../store/screenRequestSlice';
import { screenTables, selectAccess } from './screenTables';
import { ThemedContainer } from './ThemedContainer';
import { WhileInView } from './WhileInView';

const Stack = createNativeStackNavigator();

export function RootStack(): ReactElement {
  const access = useAppSelector(selectAccess);
  // A new stack for each kind of access, so that no screen outlives the right to see it.
  return <StackFor key={access} access={access} />;
}

function StackFor({ access }: { access: keyof typeof screenTables }): ReactElement {
  const dispatch = useAppDispatch();
  const container = useNavigationContainerRef();
  const request = useAppSelector((state) => state.screenRequest);
  const [isReady, setReady] = useState(false);
  const screens = screenTables[access];

  useEffect(() => {
    if (!request || !isReady) return;
    if (request.name in screens) container.dispatch(CommonActions.navigate(request.name, request.params));
    dispatch(screenRequestHandled());
  }, [container, dispatch, isReady, request, screens]);

  return (
    <ThemedContainer container={container} onReady={() => setReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => <WhileInView screen={navigation}>{children}</WhileInView>}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </ThemedContainer>
  );
}
