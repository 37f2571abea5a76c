import { dropDatabase, generateTestDatabaseUrl, prepareDatabase } from '../../dev/devDatabase.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = generateTestDatabaseUrl();
  await prepareDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
