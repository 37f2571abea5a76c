import { pipeline } from 'node:stream/promises';

// The app cancels a photo's transfer whenever the user leaves its screen.
function ignoreClientAbort(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

export function createBillController({ ticketService, ticketDetailService, fuelFeeService, barcodeService }) {
  return {
    async listTickets(request, response) {
      response.json(await ticketDetailService.listTickets(request.session.userRef, request.query));
    },

    async getTicket(request, response) {
      const { session, params, query } = request;
      const ticketNo =
        query.match === 'normalized'
          ? await ticketService.resolveKey(session.userRef, params.ticketNo)
          : params.ticketNo;
      response.json(await ticketDetailService.getTicket(session, ticketNo));
    },

    async getTicketPhoto(request, response) {
      const abortController = new AbortController();
      response.once('close', () => abortController.abort());
      const photo = await ticketDetailService.openPhoto(
        request.session.userRef,
        request.params,
        abortController.signal,
      );
      await pipeline(photo.stream, response.type(photo.contentType)).catch(ignoreClientAbort);
    },

    async listFuelFees(request, response) {
      const page = await fuelFeeService.listBills(request.session.userRef, request.query);
      response.json({ ...page, items: await barcodeService.addBarcodes(fuelFeeService.billType, page.items) });
    },
  };
}
