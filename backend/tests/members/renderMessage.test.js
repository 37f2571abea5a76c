import { describe, expect, it } from 'vitest';
import { createReminderRules } from '../../src/services/messages/reminderRules.js';
import { renderMessage } from '../../src/services/messages/renderMessage.js';

const PARAMS = {
  ticketNo: 'A01K7M302',
  plate: 'ABC-1234',
  balance: 1800,
  dueDate: '2027-03-05',
  nextInspection: '2027-03-05',
  appointmentType: 'licence_car',
  slotStart: '2027-03-05T01:30:00+00:00',
  officeName: '士林監理站',
  officeNameEn: 'Shilin Station',
};

const renderGeneratedMessage = (type, params) => renderMessage({ type, params, title: null });

describe.each([1, 2])('with an itemCount of %i', (itemCount) => {
  it.each(createReminderRules(new Date()))('renders $type from the params that its rule stores', (rule) => {
    const values = { ...PARAMS, itemCount };
    const params = Object.fromEntries(Object.keys(rule.params ?? {}).map((name) => [name, values[name]]));

    const texts = Object.values(renderGeneratedMessage(rule.type, params)).join('\n');

    expect(texts).not.toMatch(/\{\{|\$t\(|\.title|\.body/);
  });
});

it('describes an appointment in both languages', () => {
  expect(renderGeneratedMessage('appointment_upcoming', PARAMS)).toEqual({
    title: '預約時間快到了',
    titleEn: 'Your appointment is coming up',
    body: '你預約了 2027 年 3 月 5 日 09:30 在士林監理站的汽車考照。請帶齊證件，提早報到。',
    bodyEn:
      'You have booked a car licence test at Shilin Station on 5 March 2027 at 09:30. Please arrive early with your documents.',
  });
});

it('uses the Chinese value in the English text when a param has no English version', () => {
  const message = renderGeneratedMessage('appointment_withdrawn', { ...PARAMS, officeNameEn: null });

  expect(message.bodyEn).toContain('at 士林監理站 on');
});
