import Notice from '../../components/Notice';
import WriteNotice from '../../components/WriteNotice';
import { timeText } from '../../utils/format';

const TITLES = {
  wrong_password: 'Wrong password',
  unknown_email: 'No such account',
  wrong_code: 'Wrong code',
  expired_code: 'Code expired',
  phone_in_use: 'Phone number in use',
  email_in_use: 'Email in use',
};

/** What went wrong and what to do next. `nextSteps` maps a failure's code to its buttons. */
const AccountNotice = ({ write, saved, nextSteps }) => {
  const { code, message, details } = write.error ?? {};
  if (details?.lockedUntil) {
    return (
      <Notice
        tone="danger"
        title="Too many attempts"
        message={`${message} The lock ends at ${timeText(details.lockedUntil)}.`}
      />
    );
  }
  return (
    <WriteNotice
      write={write}
      title={TITLES[code] ?? 'That did not work'}
      saved={saved}
      actions={nextSteps?.[code]}
    />
  );
};

export default AccountNotice;
