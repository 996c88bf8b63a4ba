import { defineRead, keepAll } from './defineRead';
import { route } from './route';

export const operatorRead = defineRead({ request: () => route('GET /operator'), tags: [], withoutBlocked: keepAll });
