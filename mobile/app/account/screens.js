import About from './About';
import ChangeEmail from './ChangeEmail';
import ChangePassword from './ChangePassword';

export default { everyone: { About, ChangeEmail, ChangePassword } };
