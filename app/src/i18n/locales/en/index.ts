import core from './core.json';
import search from './search.json';
import safety from './safety.json';
import meetups from './meetups.json';
import messaging from './messaging.json';
import discovery from './discovery.json';
import progress from './progress.json';
import academies from './academies.json';

export const en = {
  ...core,
  ...search,
  ...safety,
  ...meetups,
  ...messaging,
  ...discovery,
  ...progress,
  ...academies,
  errors: {
    ...core.errors,
    ...search.errors,
    ...safety.errors,
    ...meetups.errors,
    ...messaging.errors,
    ...discovery.errors,
    ...progress.errors,
    ...academies.errors,
  },
  problems: {
    ...core.problems,
    ...search.problems,
    ...safety.problems,
    ...meetups.problems,
    ...messaging.problems,
    ...discovery.problems,
    ...progress.problems,
    ...academies.problems,
  },
};
