import { academies } from './academies';
import { agenda } from './agenda';
import { auth } from './auth';
import { belts } from './belts';
import { blocking } from './blocking';
import { challenges } from './challenges';
import { chat } from './chat';
import { classes } from './classes';
import { deletion } from './deletion';
import { discovery } from './discovery';
import { dataExport } from './export';
import { fees } from './fees';
import { invites } from './invites';
import { meetups } from './meetups';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { profiles } from './profiles';
import { progress } from './progress';
import { publicPage } from './publicPage';
import { regions } from './regions';
import { search } from './search';
import type { Feature } from './services';
import { sockets } from './sockets';

export const FEATURES: readonly Feature[] = [
  auth,
  profiles,
  belts,
  regions,
  photos,
  search,
  blocking,
  moderation,
  deletion,
  dataExport,
  meetups,
  challenges,
  invites,
  agenda,
  chat,
  sockets,
  notifications,
  discovery,
  progress,
  academies,
  classes,
  fees,
  publicPage,
  // Last, so that the others' hooks still find a deleted athlete's records.
  members,
];
