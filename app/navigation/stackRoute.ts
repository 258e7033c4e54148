import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {MessageDescriptor} from 'react-intl';

/** A screen of the root stack. The component reads its parameters with useRouteParams. */
export interface StackRoute<ParamList> {
  name: keyof ParamList;
  component: ComponentType;
  title: MessageDescriptor;
  options?: NativeStackNavigationOptions;
  /** The state in which the route exists. Defaults to signedIn. */
  phase?: SessionPhase;
}

export type SessionPhase = 'signedOut' | 'onboarding' | 'signedIn';
