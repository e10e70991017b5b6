import Notice from './Notice';

const CHECKING = 'It may have gone through. The app will check as soon as the server answers.';

/**
 * Says how a write went. `title` heads a refusal. `saved` is what to say of a success: pass it only
 * while that is still true, such as until the form is changed again.
 */
const WriteNotice = ({ write, title = 'Not saved', saved, actions = [] }) => {
  const { status, error } = write;
  if (status === 'saved') return saved ? <Notice tone="success" message={saved} /> : null;
  if (!error) return null;

  const retry = write.canRetry ? [{ label: 'Try again', onPress: write.retry }] : [];
  const isRefused = status === 'refused';
  return (
    <Notice
      isUrgent
      tone={isRefused ? 'danger' : 'warning'}
      title={isRefused ? title : 'Could not confirm'}
      message={write.isChecking ? `${error.message} ${CHECKING}` : error.message}
      actions={[...retry, ...actions]}
    />
  );
};

export default WriteNotice;
