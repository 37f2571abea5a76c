import { allowPublicCaching } from '../middleware/caching.js';

const BANK_MAX_AGE_SECONDS = 60;

export function createQuestionController({ questionService }) {
  return {
    async getQuestionBank(request, response) {
      const { version, ...bankKey } = request.query;
      const { bank, jsonLength, gzippedJson } = await questionService.getBank(bankKey);

      allowPublicCaching(response, BANK_MAX_AGE_SECONDS);
      response.vary('Accept-Encoding').set('Json-Length', jsonLength);
      if (version === bank.version) {
        response.status(204).end();
      } else if (request.acceptsEncodings('gzip')) {
        response.type('json').set('Content-Encoding', 'gzip').send(gzippedJson);
      } else {
        response.json(bank);
      }
    },
  };
}
