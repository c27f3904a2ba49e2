import type { ReactElement } from 'react';

import type { Resource } from '../hooks/useResource';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

interface Props {
  resource: Pick<Resource<unknown>, 'error' | 'refetch'>;
  errorTitle?: string;
}

/** What to render while a resource has no data: its error with Retry, or else a spinner. */
const ResourceFallback = ({ resource, errorTitle }: Props): ReactElement =>
  resource.error ? (
    <ErrorState
      error={resource.error}
      title={errorTitle}
      onRetry={resource.refetch}
    />
  ) : (
    <LoadingState />
  );

export default ResourceFallback;
