import { getSessionToken } from '../stores/sessionStore';
import { api } from './api';

export function listTicketPhotoPaths({ ticketNo, photoCount }) {
  return Array.from({ length: photoCount }, (_, index) => `/tickets/${encodeURIComponent(ticketNo)}/photos/${index}`);
}

export const getAttachmentPath = (attachmentId) => `/attachments/${attachmentId}`;

/** The image source for an API `path`. The native view loads it, so that no large photo passes through JavaScript. */
export function getPhotoSource(path) {
  return { uri: api.getUri({ url: path }), headers: { Authorization: `Bearer ${getSessionToken()}` } };
}
