import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));

export function createOpenApiValidator({ shouldValidateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    validateResponses: shouldValidateResponses,
    // The access middleware checks every credential, not only its presence.
    validateSecurity: false,
    // The default mode accepts dates that do not exist, such as 1990-02-30.
    ajvFormats: { mode: 'full' },
    fileUploader: false,
  });
}
