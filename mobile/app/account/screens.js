const About = () => require('./About').default;

export default {
  signedOut: {
    Welcome: () => require('./Welcome').default,
    SignUp: () => require('./SignUp').default,
    SignIn: () => require('./SignIn').default,
    ResetPassword: () => require('./ResetPassword').default,
    About,
  },
  everyone: {
    About,
    ChangeEmail: () => require('./ChangeEmail').default,
    ChangePassword: () => require('./ChangePassword').default,
  },
};
