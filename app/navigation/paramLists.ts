import type {NavigatorScreenParams} from '@react-navigation/native';
import type {AccountsParamList} from './routes/accounts';
import type {CatchesParamList} from './routes/catches';
import type {ContestsParamList} from './routes/contests';
import type {PostsParamList} from './routes/posts';
import type {ScienceParamList} from './routes/science';
import type {TripsParamList} from './routes/trips';

export type TabParamList = {
  Journal: undefined;
  Map: undefined;
  Trip: undefined;
  Contests: undefined;
  Posts: undefined;
};

export type RootParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountsParamList &
  CatchesParamList &
  ContestsParamList &
  PostsParamList &
  ScienceParamList &
  TripsParamList;
