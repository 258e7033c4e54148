import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useColors, useIsDarkTheme} from '../helpers/theme';
import {messages as signInMessages} from '../views/sign-in/messages';
import {SignIn} from '../views/sign-in/SignIn';
import {messages} from './messages';
import type {RootParamList} from './paramLists';
import {accountsRoutes} from './routes/accounts';
import {catchesRoutes} from './routes/catches';
import {contestsRoutes} from './routes/contests';
import {postsRoutes} from './routes/posts';
import {scienceRoutes} from './routes/science';
import {tripsRoutes} from './routes/trips';
import {renderInErrorBoundary} from './screenErrorBoundary';
import type {SessionPhase, StackRoute} from './stackRoute';
import {Tabs} from './Tabs';
import {TOP_BAR_OPTIONS} from './topBarOptions';

// The first route of each phase is that phase's initial screen.
const ROUTES: StackRoute<RootParamList>[] = [
  {
    name: 'SignIn',
    component: SignIn,
    title: signInMessages.title,
    options: {headerShown: false},
    phase: 'signedOut',
  },
  {
    name: 'Tabs',
    component: Tabs,
    title: messages.journal,
    options: {headerShown: false},
  },
  ...catchesRoutes,
  ...tripsRoutes,
  ...contestsRoutes,
  ...postsRoutes,
  ...accountsRoutes,
  ...scienceRoutes,
];

const Stack = createNativeStackNavigator<RootParamList>();

const useNavigationTheme = (): Theme => {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  return useMemo(
    () => ({
      dark: isDarkTheme,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [colors, isDarkTheme],
  );
};

interface RootStackProps {
  phase: SessionPhase;
}

export const RootStack = ({phase}: RootStackProps) => {
  const intl = useIntl();
  const theme = useNavigationTheme();
  const routes = ROUTES.filter(route => (route.phase ?? 'signedIn') === phase);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={{
          ...TOP_BAR_OPTIONS,
          headerBackButtonDisplayMode: 'minimal',
        }}>
        {routes.map(({name, component, title, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{title: intl.formatMessage(title), ...options}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
