import account from '../account/screens';
import { TypedContact } from '../account/TypedContact';
import Navigation from './Navigation';

const AccountStack = () => (
  <TypedContact>
    <Navigation screens={account.signedOut} />
  </TypedContact>
);

export default AccountStack;
