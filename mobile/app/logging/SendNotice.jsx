import Notice from '../../components/Notice';
import { conflictOf } from '../../data/scores';

/** Why a `useLogScore` did not go through, and, in `kept`, what has become of the number. */
const SendNotice = ({ write, kept }) => {
  const { status, error } = write;
  if (!error || conflictOf(write)) return null;
  const isRefused = status === 'refused';
  const why = error.code === 'no_network' ? 'Scores need a connection.' : error.message;
  return (
    <Notice
      isUrgent
      tone={isRefused ? 'danger' : 'warning'}
      title={isRefused ? 'Score not saved' : 'Could not confirm'}
      message={`${why} ${kept}`}
    />
  );
};

export default SendNotice;
