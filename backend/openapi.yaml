openapi: 3.0.3
info:
  title: Luban API
  version: 1.0.0
  description: |
    Amounts are whole New Taiwan dollars. A `date` is a calendar day in Taipei.

    A response to a request that needs a session has a `Session-Expires-In` header: the seconds until the session ends.
    Such a request extends the session to 30 minutes, unless it has the header `Background-Request: true`.

    `x-access` names the weakest caller that an operation accepts:

    - `public`: anyone.
    - `session`: any session.
    - `national`: a session without `isForeignOrEntity`. Other sessions get 403 `restricted`.
    - `member`: a member's session. A guest gets 403 `member_required`.
    - `national_member`: both, and the restriction wins.
    - `authority`, `gateway`: the authority's API key, the payment gateway's signature.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database
      x-access: public
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { type: object, required: [status], properties: { status: { type: string, enum: [ok] } } }
        default: { $ref: '#/components/responses/Error' }

  /session:
    post:
      operationId: createSession
      summary: Signs in
      description: |
        401 `credentials_mismatch`. The fifth failure for an ID number or username, and every attempt in the 15 minutes
        after it, gets 423 `locked`. Too many failures from one IP address get 429 `rate_limited`.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '201':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSession
      summary: Signs out
      x-access: session
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }

  /summary:
    get:
      operationId: getSummary
      summary: Returns all the personal data that Home shows
      x-access: session
      responses:
        '200':
          description: The summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/Summary' } } }
        default: { $ref: '#/components/responses/Error' }

  /tickets:
    get:
      operationId: listTickets
      summary: Lists the person's tickets
      x-access: session
      parameters:
        - $ref: '#/components/parameters/BillListStatus'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The tickets.
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketList' } } }
        default: { $ref: '#/components/responses/Error' }

  /tickets/{ticketNo}:
    get:
      operationId: getTicket
      summary: Returns one of the person's tickets
      x-access: session
      parameters:
        - { name: ticketNo, in: path, required: true, schema: { $ref: '#/components/schemas/RecordKey' } }
      responses:
        '200':
          description: The ticket.
          content: { application/json: { schema: { $ref: '#/components/schemas/Ticket' } } }
        default: { $ref: '#/components/responses/Error' }

  /fuel-fees:
    get:
      operationId: listFuelFees
      summary: Lists the person's fuel fees
      x-access: national
      parameters:
        - $ref: '#/components/parameters/BillListStatus'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The fuel fees.
          content: { application/json: { schema: { $ref: '#/components/schemas/FuelFeeList' } } }
        default: { $ref: '#/components/responses/Error' }

  /payments:
    post:
      operationId: createPayment
      summary: Starts one payment for a selection of tickets and fuel fees
      description: |
        The selection is locked whole or not at all. 409 `amount_changed`, `payment_in_progress` or `not_payable`;
        502 `gateway_unavailable`.
      x-access: national
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentRequest' } } }
      responses:
        '201': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/callback:
    post:
      operationId: receivePaymentCallback
      summary: Receives an order's outcome from the payment gateway
      x-access: gateway
      security:
        - gatewaySignature: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GatewayOrder' } } }
      responses:
        '204': { description: The outcome is stored. }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}:
    get:
      operationId: getPayment
      summary: Returns a payment, after querying the gateway if it is still processing
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /payments/{id}/cancel:
    post:
      operationId: cancelPayment
      summary: Asks the gateway to cancel a payment
      description: A payment that has succeeded stays succeeded. 502 `gateway_unavailable` leaves it processing.
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /authority/{recordType}:
    put:
      operationId: putRecords
      summary: Inserts or updates a batch of the authority's records, all or nothing
      description: An invalid item gets 400 `invalid_records`, with its index, field and cause in `message`.
      x-access: authority
      security:
        - authorityApiKey: []
      parameters:
        - { name: recordType, in: path, required: true, schema: { type: string, maxLength: 40 } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecordBatch' } } }
      responses:
        '200':
          description: The batch is stored.
          content:
            application/json:
              schema: { type: object, required: [rowCount], properties: { rowCount: { type: integer } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
    authorityApiKey: { type: http, scheme: bearer }
    gatewaySignature:
      type: apiKey
      in: header
      name: X-Signature
      description: The hex HMAC-SHA256 of the raw body.

  parameters:
    Uuid: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 400 }
    BillListStatus:
      name: status
      in: query
      description: |
        `unpaid` includes overdue and processing bills, earliest due date first, in one page.
        `paid` is the history, latest first, 20 a page.
      schema: { type: string, enum: [unpaid, paid], default: unpaid }

  responses:
    Error:
      description: |
        Any operation can return 400 `invalid_request`, 401 `unauthorized`, 404 `not_found`, 413 `payload_too_large`,
        500 `internal_error` or 503 `service_unavailable`. Another person's record is a 404.
      headers:
        Retry-After: { description: 'Seconds to wait, with 423 and 429.', schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Payment:
      description: The payment.
      content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: For developers. The app shows its own text for `code`. }
    RecordKey: { type: string, minLength: 1, maxLength: 64 }
    VehicleKind: { type: string, enum: [car, motorcycle] }
    ScreenName:
      type: string
      enum:
        [
          Home,
          SignIn,
          RestrictionNotice,
          Tickets,
          Checkout,
          Payment,
          Points,
          FuelFees,
          Mileage,
          LearnerPermit,
          Appointments,
          MockTest,
          Member,
          InspectionBooking,
          Addresses,
          Messages,
          Offices,
          Coaches,
          Assistant,
          Settings,
        ]

    Credentials:
      oneOf:
        - $ref: '#/components/schemas/GuestCredentials'
        - $ref: '#/components/schemas/MemberCredentials'
    GuestCredentials:
      type: object
      additionalProperties: false
      required: [mode, nationalId, birthDate]
      properties:
        mode: { type: string, enum: [id_birthday] }
        nationalId: { type: string, minLength: 1, maxLength: 32 }
        birthDate: { type: string, format: date }
    MemberCredentials:
      type: object
      additionalProperties: false
      required: [mode, username, password]
      properties:
        mode: { type: string, enum: [member] }
        username: { type: string, minLength: 1, maxLength: 100 }
        password: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      required: [mode, userRef, isForeignOrEntity, token, expiresAt, name, maskedNationalId]
      properties:
        mode: { type: string, enum: [id_birthday, member] }
        userRef: { type: string }
        isForeignOrEntity: { type: boolean }
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        name: { type: string, description: Masked for a guest. }
        maskedNationalId: { type: string }

    Summary:
      type: object
      required: [amountDue, payableAmount, ticketCount, fuelFeeCount, notices]
      properties:
        amountDue: { type: integer, description: The balance of all unpaid bills. }
        payableAmount: { type: integer, description: The part of `amountDue` that this session can pay online now. }
        ticketCount: { type: integer }
        fuelFeeCount: { type: integer }
        notices:
          type: array
          description: Most urgent first, 20 at most.
          items: { $ref: '#/components/schemas/Notice' }
    Notice:
      type: object
      description: |
        | `type` | Fields | `screen` |
        | --- | --- | --- |
        | `payment_processing` | amount, paymentId | Payment |
        | `ticket_overdue`, `ticket_due` | count, amount, date (the earliest) | Tickets |
        | `fuel_fee_overdue`, `fuel_fee_due` | count, amount, date (the earliest) | FuelFees |
      required: [id, type, severity, screen]
      properties:
        id: { type: string }
        type:
          type: string
          enum: [payment_processing, ticket_overdue, ticket_due, fuel_fee_overdue, fuel_fee_due]
        severity: { type: string, enum: [danger, warning, info] }
        screen: { $ref: '#/components/schemas/ScreenName' }
        date: { type: string, format: date }
        count: { type: integer }
        amount: { type: integer }
        paymentId: { type: string, format: uuid }

    Bill:
      type: object
      required: [amount, balance, refundDue, dueDate, status, isPayableOnline, isVoided, paymentId, paidAt, receiptNo]
      properties:
        amount: { type: integer, description: The authority's current amount. }
        balance: { type: integer, description: What is left to pay. }
        refundDue: { type: integer, description: What the person paid here beyond what they owed. }
        dueDate: { type: string, format: date }
        status: { type: string, enum: [unpaid, overdue, processing, paid] }
        isPayableOnline: { type: boolean }
        isVoided: { type: boolean, description: The authority withdrew the bill after the person paid it here. }
        paymentId:
          type: string
          format: uuid
          nullable: true
          description: The open payment while processing, else the person's latest succeeded payment.
        paidAt: { type: string, format: date-time, nullable: true }
        receiptNo: { type: string, nullable: true }
    Ticket:
      allOf:
        - $ref: '#/components/schemas/Bill'
        - type: object
          required: [ticketNo, plate, issuedAt, place, placeEn, offence, offenceEn]
          properties:
            ticketNo: { type: string }
            plate: { type: string, nullable: true }
            issuedAt: { type: string, format: date-time }
            place: { type: string }
            placeEn: { type: string, nullable: true }
            offence: { type: string }
            offenceEn: { type: string, nullable: true }
    TicketList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { type: string, nullable: true }
    FuelFee:
      allOf:
        - $ref: '#/components/schemas/Bill'
        - type: object
          required: [id, kind, plate, year, quarter]
          properties:
            id: { type: string }
            kind: { $ref: '#/components/schemas/VehicleKind' }
            plate: { type: string }
            year: { type: integer }
            quarter: { type: integer, nullable: true }
    FuelFeeList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FuelFee' } }
        nextCursor: { type: string, nullable: true }

    PaymentRequest:
      type: object
      additionalProperties: false
      required: [expectedAmount, returnUrl]
      properties:
        ticketNos: { $ref: '#/components/schemas/BillKeys' }
        fuelFeeIds: { $ref: '#/components/schemas/BillKeys' }
        expectedAmount: { type: integer, minimum: 1, maximum: 2000000000 }
        returnUrl: { type: string, maxLength: 200, example: 'luban://payment' }
    BillKeys: { type: array, maxItems: 500, uniqueItems: true, items: { $ref: '#/components/schemas/RecordKey' } }
    Payment:
      type: object
      required: [id, status, amount, paymentUrl, receiptNo, paidAt, createdAt, items]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { type: integer }
        paymentUrl: { type: string, nullable: true, description: Set while processing once the gateway has the order. }
        receiptNo: { type: string, nullable: true }
        paidAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/PaymentItem' } }
    PaymentStatus: { type: string, enum: [processing, succeeded, cancelled, failed] }
    PaymentItem:
      type: object
      description: A ticket has `offence` and `offenceEn`; a fuel fee has `year` and `quarter`.
      required: [type, key, plate, amount, balance, refundDue]
      properties:
        type: { type: string, enum: [ticket, fuel_fee] }
        key: { type: string, description: The ticket's `ticketNo` or the fuel fee's `id`. }
        plate: { type: string, nullable: true }
        amount: { type: integer, description: What this payment charged for the bill. }
        balance: { type: integer, description: What the payer still owes on the bill. }
        refundDue: { type: integer, description: The part of `amount` that is due back to the payer. }
        offence: { type: string, nullable: true }
        offenceEn: { type: string, nullable: true }
        year: { type: integer, nullable: true }
        quarter: { type: integer, nullable: true }
    GatewayOrder:
      type: object
      required: [orderId, status, amount]
      properties:
        orderId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { type: integer }
        receiptNo: { type: string, nullable: true, maxLength: 64 }

    RecordBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 1000, items: { type: object, additionalProperties: true } }
