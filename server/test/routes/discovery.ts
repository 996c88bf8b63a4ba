import { forAnyone, forUnblocked } from './example';
import { GYM } from './scene';

const AROUND_THE_GYM = { west: -46.67, south: -23.57, east: -46.64, north: -23.55 };
const inView = () => ({ query: AROUND_THE_GYM });

export const DISCOVERY_EXAMPLES = {
  'GET /map': forAnyone(inView),
  'GET /map/list': forAnyone(inView),
  'GET /map/spot': forAnyone(() => ({ query: { west: -46.6605, south: -23.5605, east: -46.6595, north: -23.5595 } })),
  'GET /map/backdrop': forAnyone(inView),
  'GET /deck': forAnyone(() => ({ query: { belt: 'black' } })),
  'PUT /deck/skips/{id}': forUnblocked(({ partner }) => ({ params: { id: partner.id } })),
  'DELETE /deck/skips/{id}': forAnyone(({ partner }) => ({ params: { id: partner.id } })),
  'GET /academies': forAnyone(() => ({ query: { q: 'tatame' } })),
  'GET /places': forAnyone(() => ({ query: { q: 'tatame' } })),
  'GET /places/followed': forAnyone(() => ({})),
  'GET /places/nearest-city': forAnyone(() => ({ query: GYM })),
  'GET /places/directions': forAnyone(() => ({ query: GYM })),
};
