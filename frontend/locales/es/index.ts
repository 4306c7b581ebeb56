import auth from './auth';
import call from './call';
import common from './common';
import errors from './errors';
import home from './home';
import ringTest from './ringTest';

export default { auth, call, common, errors, home, ringTest };
