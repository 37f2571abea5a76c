export function createAuthorityController({ recordService }) {
  return {
    async putRecords(request, response) {
      const { rowCount } = await recordService.importItems(request.params.recordType, request.body.items);
      response.json({ rowCount });
    },
  };
}
