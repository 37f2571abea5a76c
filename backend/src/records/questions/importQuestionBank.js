import path from 'node:path';
import { questionBanks } from '../../db/schema/index.js';
import { createBank } from '../../services/questions/questionBank.js';
import {
  createRowErrorReport,
  describeValue,
  FieldError,
  InvalidRecordsError,
  MAX_ROW_ERROR_COUNT,
} from '../errors.js';
import { createJsonSource } from '../sources.js';
import { parseQuestion } from './parseQuestion.js';

// The length of the app's longest test.
const MIN_QUESTION_COUNT = 50;
// A phone downloads and parses a bank in one piece.
const MAX_BANK_BYTES = 10_000_000;

/** Yields `{ question }`, `{ rowError }` or `{ isSkipped }` for each row of `source`. */
async function* parseQuestionRows(source, baseDirectory) {
  const questionIds = new Set();
  for await (const { position, values, error: reason } of source.readRows()) {
    if (reason || values.flags?.length > 0) {
      yield reason ? { rowError: { position, reason } } : { isSkipped: true };
      continue;
    }
    try {
      const question = await parseQuestion(values, baseDirectory);
      if (questionIds.has(question.id)) {
        throw new FieldError(`expected a unique value${describeValue(question.id)}`, 'id');
      }
      questionIds.add(question.id);
      yield { question };
    } catch (error) {
      if (!(error instanceof FieldError)) {
        throw error;
      }
      yield { rowError: { position, field: error.field, reason: error.message } };
    }
  }
}

async function readQuestionFile(filePath, encoding) {
  const source = createJsonSource(filePath, encoding);
  const questions = [];
  const rowErrors = [];
  let skippedCount = 0;
  let byteCount = 0;

  for await (const { question, rowError, isSkipped } of parseQuestionRows(source, path.dirname(filePath))) {
    if (isSkipped) {
      skippedCount += 1;
    } else if (rowError) {
      rowErrors.push(rowError);
    } else {
      questions.push(question);
      byteCount += Buffer.byteLength(JSON.stringify(question));
    }
    if (byteCount > MAX_BANK_BYTES) {
      throw new InvalidRecordsError(`The questions and their images exceed ${MAX_BANK_BYTES} bytes`);
    }
    if (rowErrors.length === MAX_ROW_ERROR_COUNT) {
      break;
    }
  }

  if (rowErrors.length > 0) {
    throw createRowErrorReport(rowErrors, source);
  }
  return { questions, skippedCount };
}

/** Replaces the bank of `bankKey` with the unflagged questions of a JSON file. An invalid file changes nothing. */
export async function importQuestionBank({ database, bankKey, filePath, encoding }) {
  const { questions, skippedCount } = await readQuestionFile(filePath, encoding);
  if (questions.length < MIN_QUESTION_COUNT) {
    throw new InvalidRecordsError(
      `Expected at least ${MIN_QUESTION_COUNT} questions without flags; received ${questions.length}`,
    );
  }

  const bank = createBank(questions);
  await database
    .insert(questionBanks)
    .values({ ...bankKey, ...bank })
    .onConflictDoUpdate({ target: [questionBanks.class, questionBanks.locale], set: bank });
  return { questionCount: questions.length, imageCount: Object.keys(bank.images).length, skippedCount };
}
