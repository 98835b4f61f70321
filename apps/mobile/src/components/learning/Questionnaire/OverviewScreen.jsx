import { QueryScreen } from '../../ui/Screen/QueryScreen';

/** A QueryScreen that hides the cached copy of a quiz or survey that has been unpublished. */
export function OverviewScreen({ query, ...screenProps }) {
  const isUnpublished = query.error?.code === 'NOT_FOUND';

  return (
    <QueryScreen query={isUnpublished ? { ...query, data: undefined } : query} {...screenProps} />
  );
}
