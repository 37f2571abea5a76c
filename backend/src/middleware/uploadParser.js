import multer from 'multer';
import { createApiError, createInvalidRequestError } from '../utils/apiError.js';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

const parseMultipartBody = multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } }).any();

function convertUploadError(error) {
  return error.code === 'LIMIT_FILE_SIZE'
    ? createApiError(413, 'payload_too_large', `The file is larger than ${MAX_FILE_BYTES} bytes`)
    : createInvalidRequestError(`The multipart body is invalid: ${error.message}`);
}

/** Reads the only file of a multipart body into `request.file`. */
export function parseUpload(request, response, next) {
  parseMultipartBody(request, response, (error) => {
    request.file = request.files?.[0];
    if (error) {
      next(convertUploadError(error));
    } else if (request.file) {
      next();
    } else {
      next(createInvalidRequestError('The multipart body has no file'));
    }
  });
}
