import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Group from '../../components/Group';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';

const NO_MATCH = { title: 'No one matches', message: 'Check the spelling, or try fewer letters.' };

/**
 * A list from `usePeoplePages`, with its loading, empty and failed states. `children` draws a
 * member, and `empty` is what to say when there is no one and no search `q`.
 */
const PeopleList = ({ list, q, label, count, empty, children }) => {
  const { members, error } = list;
  // The last list stays while a search narrows, but says nothing of the next one being empty.
  if (!members || (list.isOutdated && members.length === 0)) return <Loading query={list} />;
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          title="This list may be out of date"
          message={error.message}
          actions={[{ label: 'Load it again', onPress: list.refetch }]}
        />
      )}
      {members.length === 0 ? (
        <EmptyState icon="account-search" {...(q ? NO_MATCH : empty)} />
      ) : (
        <Group label={label} count={count}>
          {members.map(children)}
        </Group>
      )}
      {list.hasMore && (
        <Button
          kind="quiet"
          label={list.isLoadingMore ? 'Loading…' : error ? 'No answer. Show more' : 'Show more'}
          disabled={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </>
  );
};

export default PeopleList;
