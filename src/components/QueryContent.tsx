import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonGroup } from './Skeleton';

interface Props<Data> {
  query: {
    data?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Skeleton blocks shaped like the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading, error or offline state. */
export function QueryContent<Data>({
  query,
  skeleton = <Skeleton className="h-40" />,
  children,
}: Props<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
