/** @type {import('./index.js').Job} */
export const reminderJob = {
  name: 'reminders',
  schedule: '*/10 * * * *',
  async run({ reminderService }) {
    await reminderService.createDueReminders();
  },
};
