import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { QueryState } from 'src/api/queryState';
import { getErrorMessage, isUnreachableError } from 'src/services/apiError';
import { formatPortDateTime } from 'src/utils/portTime';

import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data if it has any, cached or fresh; otherwise its error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error === undefined) return skeleton;

  const isUnreachable = isUnreachableError(query.error);
  return (
    <EmptyState
      icon={isUnreachable ? WifiOff : CircleAlert}
      title={isUnreachable ? 'No connection' : 'That did not load'}
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}

interface StaleBannerProps {
  query: QueryState<unknown>;
  /** What the screen shows, in the worker's words: "Board", "Spins". */
  subject: string;
  style?: StyleProp<ViewStyle>;
}

/** Gives the "as of" time of data whose last refresh failed. Renders nothing otherwise. */
export function StaleBanner({ query, subject, style }: StaleBannerProps): ReactNode {
  const { currentData, error, fulfilledTimeStamp, refetch } = query;
  if (currentData === undefined || error === undefined || fulfilledTimeStamp === undefined) {
    return null;
  }

  const isUnreachable = isUnreachableError(error);
  const cause = isUnreachable ? 'Offline.' : getErrorMessage(error);
  return (
    <Banner
      icon={isUnreachable ? WifiOff : CircleAlert}
      message={`${cause} ${subject} as of ${formatPortDateTime(fulfilledTimeStamp)}`}
      action={{ label: 'Retry', onPress: refetch }}
      style={style}
    />
  );
}
