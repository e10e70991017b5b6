import Notice from '../../components/Notice';
import { timeText } from '../../utils/format';

const TITLES = {
  wrong_password: 'Wrong password',
  unknown_email: 'Unknown email',
  wrong_code: 'Wrong code',
  expired_code: 'Code expired',
  too_many_attempts: 'Too many attempts',
  no_network: 'No connection',
  phone_in_use: 'Phone number in use',
  email_in_use: 'Email in use',
};

/** What went wrong and what to do next. `nextSteps` maps a failure's code to its buttons. */
const AccountFailure = ({ error, nextSteps }) => {
  if (!error) return null;
  const lockedUntil = error.details?.lockedUntil;
  return (
    <Notice
      tone="danger"
      title={TITLES[error.code] ?? 'That did not work'}
      message={
        lockedUntil ? `${error.message} The lock ends at ${timeText(lockedUntil)}.` : error.message
      }
      actions={lockedUntil ? [] : nextSteps?.[error.code]}
    />
  );
};

export default AccountFailure;
