import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootParamList} from './paramLists';

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<RootParamList>>();

export const useRouteParams = <Name extends keyof RootParamList>() =>
  useRoute<RouteProp<RootParamList, Name>>().params as RootParamList[Name];
