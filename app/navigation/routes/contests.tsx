import {ContestDetails} from '../../views/contest-details/ContestDetails';
import {messages as detailsMessages} from '../../views/contest-details/messages';
import {ContestEditor} from '../../views/contest-editor/ContestEditor';
import {messages as editorMessages} from '../../views/contest-editor/messages';
import {ContestMembers} from '../../views/contest-members/ContestMembers';
import {messages as membersMessages} from '../../views/contest-members/messages';
import {CountedFish} from '../../views/counted-fish/CountedFish';
import {messages as countedFishMessages} from '../../views/counted-fish/messages';
import {FlaggedEntries} from '../../views/flagged-entries/FlaggedEntries';
import {messages as flaggedMessages} from '../../views/flagged-entries/messages';
import {JoinContest} from '../../views/join-contest/JoinContest';
import {messages as joinMessages} from '../../views/join-contest/messages';
import {Leaderboard} from '../../views/leaderboard/Leaderboard';
import {messages as leaderboardMessages} from '../../views/leaderboard/messages';
import type {StackRoute} from '../stackRoute';

export type ContestsParamList = {
  ContestDetails: {contestId: string};
  /** Without parameters, creates a contest. */
  ContestEditor: {contestId: string} | undefined;
  ContestMembers: {contestId: string};
  CountedFish: {contestId: string; anglerId: string; displayName: string};
  FlaggedEntries: {contestId: string};
  JoinContest: undefined;
  Leaderboard: {contestId: string};
};

export const contestsRoutes: StackRoute<ContestsParamList>[] = [
  {
    name: 'ContestDetails',
    component: ContestDetails,
    title: detailsMessages.title,
  },
  {
    name: 'ContestEditor',
    component: ContestEditor,
    title: editorMessages.createTitle,
  },
  {
    name: 'ContestMembers',
    component: ContestMembers,
    title: membersMessages.title,
  },
  {
    name: 'CountedFish',
    component: CountedFish,
    title: countedFishMessages.title,
  },
  {
    name: 'FlaggedEntries',
    component: FlaggedEntries,
    title: flaggedMessages.title,
  },
  {name: 'JoinContest', component: JoinContest, title: joinMessages.title},
  {
    name: 'Leaderboard',
    component: Leaderboard,
    title: leaderboardMessages.title,
  },
];
