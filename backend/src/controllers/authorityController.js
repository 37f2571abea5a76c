export function createAuthorityController({ recordService }) {
  return {
    async exportRecords(request, response) {
      response.json(await recordService.exportItems(request.params.recordType, request.query));
    },

    async putRecords(request, response) {
      const { rowCount } = await recordService.importItems(request.params.recordType, request.body.items);
      response.json({ rowCount });
    },
  };
}
