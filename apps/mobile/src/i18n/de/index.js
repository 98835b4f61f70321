import account from './account.json';
import auth from './auth.json';
import certifications from './certifications.json';
import common from './common.json';
import company from './company.json';
import countries from './countries.json';
import customerRequests from './customerRequests.json';
import events from './events.json';
import home from './home.json';
import loyalty from './loyalty.json';
import library from './library.json';
import news from './news.json';
import notifications from './notifications.json';
import partsList from './partsList.json';
import products from './products.json';
import profile from './profile.json';
import program from './program.json';
import projects from './projects.json';
import questionnaires from './questionnaires.json';
import rewards from './rewards.json';
import safetyNotices from './safetyNotices.json';
import scan from './scan.json';
import search from './search.json';
import serialField from './serialField.json';
import tickets from './tickets.json';
import viewers from './viewers.json';
import warranties from './warranties.json';

export const germanBundles = [
  account,
  auth,
  certifications,
  common,
  company,
  countries,
  customerRequests,
  events,
  home,
  loyalty,
  library,
  news,
  notifications,
  partsList,
  products,
  profile,
  program,
  projects,
  questionnaires,
  rewards,
  safetyNotices,
  scan,
  search,
  serialField,
  tickets,
  viewers,
  warranties,
];
