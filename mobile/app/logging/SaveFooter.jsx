import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { isUnconfirmed } from '../../services/api';

const KEPT = 'Your numbers are still here.';

const messageFor = (error) =>
  error.code === 'no_network'
    ? `Scores need a connection. ${KEPT}`
    : `${error.message}${isUnconfirmed(error) ? ` ${KEPT}` : ''}`;

/** A score is never queued, so until the server confirms it the footer says that it is not saved. */
const SaveFooter = ({ label, error, onPress }) => (
  <>
    {error && <Notice tone="danger" title="Score not saved" message={messageFor(error)} />}
    <Button label={error && isUnconfirmed(error) ? 'Try again' : label} onPress={onPress} />
  </>
);

export default SaveFooter;
