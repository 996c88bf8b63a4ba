import type { Feature } from '../services';
import { attendanceRoutes } from './attendanceRoutes';
import { classRoutes } from './classRoutes';

export const classes: Feature = { routes: [...classRoutes, ...attendanceRoutes] };
