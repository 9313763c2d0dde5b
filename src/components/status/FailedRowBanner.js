import { Banner } from './Banner';
import { useRetryRow } from '../../hooks/useFailedRow';

/** A Banner with a Retry button, for a row whose push has failed. */
export function FailedRowBanner({ tableName, rowId, ...bannerProps }) {
  const retryRow = useRetryRow(tableName, rowId);
  const action = { label: 'Retry', icon: 'refresh', onPress: retryRow };

  return <Banner tone="danger" action={action} {...bannerProps} />;
}
