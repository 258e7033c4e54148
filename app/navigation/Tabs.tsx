import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ComponentType} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {useColors} from '../helpers/theme';
import {Contests} from '../views/contests/Contests';
import {Journal} from '../views/journal/Journal';
import {CatchMap} from '../views/map/CatchMap';
import {Posts} from '../views/posts/Posts';
import {Trip} from '../views/trip/Trip';
import {CaptureButton} from './CaptureButton';
import {messages} from './messages';
import type {TabParamList} from './paramLists';
import {renderInErrorBoundary} from './screenErrorBoundary';
import {createActionsRenderer} from './TopBar';
import {TOP_BAR_OPTIONS} from './topBarOptions';

const TAB_BAR_HEIGHT = 56;

interface TabRoute {
  name: keyof TabParamList;
  component: ComponentType;
  title: MessageDescriptor;
  icon: IconName;
}

const TAB_ROUTES: TabRoute[] = [
  {name: 'Journal', component: Journal, title: messages.journal, icon: 'book'},
  {name: 'Map', component: CatchMap, title: messages.map, icon: 'environment'},
  {name: 'Trip', component: Trip, title: messages.trip, icon: 'compass'},
  {
    name: 'Contests',
    component: Contests,
    title: messages.contests,
    icon: 'trophy',
  },
  {name: 'Posts', component: Posts, title: messages.posts, icon: 'team'},
];

const Tab = createBottomTabNavigator<TabParamList>();

const createIconRenderer =
  (icon: IconName) =>
  ({focused}: {focused: boolean}) => (
    <Icon name={icon} color={focused ? 'accent' : 'secondaryText'} />
  );

export const Tabs = () => {
  const intl = useIntl();
  const colors = useColors();
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <>
      <Tab.Navigator
        screenLayout={renderInErrorBoundary}
        screenOptions={{
          ...TOP_BAR_OPTIONS,
          headerRight: createActionsRenderer(),
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
          tabBarStyle: {height: tabBarHeight},
        }}>
        {TAB_ROUTES.map(({name, component, title, icon}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: intl.formatMessage(title),
              tabBarIcon: createIconRenderer(icon),
            }}
          />
        ))}
      </Tab.Navigator>
      <CaptureButton tabBarHeight={tabBarHeight} />
    </>
  );
};
