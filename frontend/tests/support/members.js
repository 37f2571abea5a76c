import { getSessionToken } from '../../stores/sessionStore';
import { authorityClient, generateKey, putRecords } from './records';

export async function insertMessage(owner, fields = {}) {
  const message = {
    id: generateKey(),
    ownerRef: owner.userRef,
    title: '道路安全講習',
    titleEn: 'Road safety course',
    body: '請攜帶駕照。',
    bodyEn: 'Bring your licence.',
    ...fields,
  };
  await putRecords('messages', [message]);
  return message;
}

/** Calls the server with the app's session but outside the app, and returns the response body. */
export async function requestAsMember(url, config) {
  const response = await authorityClient(url, { ...config, headers: { Authorization: `Bearer ${getSessionToken()}` } });
  return response.data;
}
