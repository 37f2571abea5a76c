import { COACH_CHANNEL } from '../records/types/coaches.js';

const PLATE_PATTERN = /^[\p{L}\d-]{2,12}$/u;

/**
 * A client connects with `auth: { plate }`. It receives a `coach` event at once, and another for each stored report.
 *
 * @type {import('./index.js').SocketNamespace}
 */
export const coachNamespace = {
  path: '/coaches',
  channel: COACH_CHANNEL,

  async findRoom({ plate }, { coachService }) {
    const isValid = typeof plate === 'string' && PLATE_PATTERN.test(plate);
    return isValid ? (await coachService.findCoach(plate))?.plate : undefined;
  },

  async handleConnection(socket, { coachService }) {
    socket.emit('coach', await coachService.loadCoach(socket.data.room));
  },

  getNotifiedRoom: (plate) => plate,

  async handleNotification(sockets, plate, { coachService }) {
    const coach = await coachService.loadCoach(plate);
    sockets.forEach((socket) => socket.emit('coach', coach));
  },
};
