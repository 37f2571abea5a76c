export function createAttachmentController({ attachmentService }) {
  return {
    async createAttachment(request, response) {
      response.status(201).json(await attachmentService.createAttachment(request.session.userRef, request.file.buffer));
    },

    async getOwnAttachment(request, response) {
      const content = await attachmentService.getOwnContent(request.session.userRef, request.params.id);
      response.type('jpeg').send(content);
    },

    async getFiledAttachment(request, response) {
      const content = await attachmentService.getFiledContent(request.params.id);
      response.type('jpeg').send(content);
    },
  };
}
