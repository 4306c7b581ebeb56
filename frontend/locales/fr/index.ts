import auth from './auth';
import call from './call';
import common from './common';
import errors from './errors';
import history from './history';
import home from './home';
import household from './household';
import passes from './passes';
import ringTest from './ringTest';
import settings from './settings';

export default { auth, call, common, errors, history, home, household, passes, ringTest, settings };
