import Notice from '../../components/Notice';
import { useSignIn } from '../../context/SignInContext';
import { useDeletionCheck } from '../../data/account';

const NOTICES = {
  expired: {
    title: 'You were signed out',
    message: 'Sign in again. Any changes waiting on this phone will then be sent.',
  },
  deleted: {
    tone: 'success',
    title: 'Your account is deleted',
    message: 'Its records are gone from the server and from this phone.',
  },
  notDeleted: {
    tone: 'warning',
    title: 'Nothing was deleted',
    message:
      'You are signed out, but your account and any unsent changes are still there. Sign in to carry on, or to delete it.',
  },
  checking: {
    title: 'Checking on your deletion',
    message: 'The app will say whether your account was deleted as soon as the server answers.',
  },
};

/** Why the app is back at its first screen, unless the member simply signed out. */
const SignedOutNotice = () => {
  const { cause, deletionToCheck } = useSignIn();
  useDeletionCheck();
  const notice = NOTICES[deletionToCheck ? 'checking' : cause];
  return notice ? <Notice {...notice} /> : null;
};

export default SignedOutNotice;
