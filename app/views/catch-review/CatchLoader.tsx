import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import type {LocalCatch} from '../../database/catches/localCatch';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {errorMessages} from '../../i18n/errorMessages';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {useCatch} from '../../session/queryHooks';

export interface CatchProps {
  fish: LocalCatch;
}

interface CatchLoaderProps {
  children: (fish: LocalCatch) => ReactNode;
}

/** Observes the catch named by the route's catchId, and renders the states in which there is none. */
export const CatchLoader = ({children}: CatchLoaderProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const formatError = useErrorFormat();
  const {catchId} = useRouteParams<
    'CatchReview' | 'CatchDetail' | 'CatchNotes'
  >();
  const {data: fish, error, retry} = useCatch(catchId);

  if (error) {
    return <ErrorState message={formatError(error)} onRetry={retry} />;
  }
  if (fish === undefined) {
    return <LoadingState />;
  }
  if (fish === null) {
    return (
      <EmptyState
        icon="delete"
        title={intl.formatMessage(errorMessages.catch_deleted)}
        action={{
          label: intl.formatMessage(commonMessages.back),
          onPress: navigation.goBack,
        }}
      />
    );
  }
  return children(fish);
};
