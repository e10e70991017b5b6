import Notice from './Notice';

const FailureNotice = ({ error, title = 'Not saved', actions }) =>
  error ? <Notice tone="danger" title={title} message={error.message} actions={actions} /> : null;

export default FailureNotice;
