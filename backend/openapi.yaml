openapi: 3.0.3
info:
  title: Luban API
  version: 1.1.0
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
    - `device`: a remembered phone's `pollToken`.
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
        after it, gets 423 `locked`. Too many failures from one IP address get 429 `rate_limited`. Neither limit applies to
        the mode `device`, which returns a session in the device's original mode, or 401 `device_revoked`.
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
      description: Also revokes the device that the session came from or created.
      x-access: session
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }

  /session/extend:
    post:
      operationId: extendSession
      summary: Extends the session of a user who is active without making other requests
      x-access: session
      responses:
        '204': { description: The session is extended. }
        default: { $ref: '#/components/responses/Error' }

  /devices:
    get:
      operationId: listDevices
      summary: Lists the person's remembered phones, the most recently used first
      description: A guest's session sees only the devices that guest sessions created.
      x-access: session
      responses:
        '200':
          description: The devices.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDevice
      summary: Remembers a phone
      description: |
        A person has at most 10 devices. One more displaces the least recently used guest device or, if a member has
        none, the least recently used device. A guest who can displace none gets 409 `device_limit`.

        A device ends when the person's credentials change, and after 365 days without a sign-in or a poll.
      x-access: session
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceRequest' } } }
      responses:
        '201':
          description: The tokens. The server keeps only their hashes.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceTokens' } } }
        default: { $ref: '#/components/responses/Error' }

  /devices/{id}:
    delete:
      operationId: deleteDevice
      summary: Revokes a device, and ends its sessions except the caller's
      x-access: session
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '204': { description: The device has ended. }
        default: { $ref: '#/components/responses/Error' }

  /device-updates:
    get:
      operationId: getDeviceUpdates
      summary: Returns what a remembered phone needs in order to notify while the app is closed
      x-access: device
      security:
        - pollToken: []
      responses:
        '200':
          description: The updates. They identify no person and no record.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceUpdates' } } }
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
        - name: match
          in: query
          description: '`normalized` ignores case, spaces, hyphens and leading zeros, for a number that a person typed.'
          schema: { type: string, enum: [exact, normalized], default: exact }
      responses:
        '200':
          description: The ticket.
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketDetail' } } }
        default: { $ref: '#/components/responses/Error' }

  /tickets/{ticketNo}/photos/{index}:
    get:
      operationId: getTicketPhoto
      summary: Streams a photo of the person's ticket from the authority's evidence server
      description: 502 `evidence_unavailable`. A transfer that exceeds the size limit or the timeout is aborted.
      x-access: session
      parameters:
        - { name: ticketNo, in: path, required: true, schema: { $ref: '#/components/schemas/RecordKey' } }
        - { name: index, in: path, required: true, schema: { type: integer, minimum: 0 } }
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /ticket-requests:
    get:
      operationId: listTicketRequests
      summary: Lists the member's requests, latest first, 20 a page
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/TicketRequestList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTicketRequest
      summary: Files an objection, a driver transfer or a request for instalments
      description: |
        Repeating a request returns the stored one; its `id` with other values gets 409 `request_id_used`.
        409 `request_not_allowed`, `request_already_open` or `driver_is_owner`; 404 `attachment_not_found`.
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketRequestInput' } } }
      responses:
        '201': { $ref: '#/components/responses/TicketRequest' }
        default: { $ref: '#/components/responses/Error' }

  /ticket-requests/{id}:
    get:
      operationId: getTicketRequest
      summary: Returns one request, also after its ticket is withdrawn or reassigned
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/TicketRequest' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawTicketRequest
      summary: Withdraws an undecided request
      description: Idempotent. 409 `request_decided`.
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/TicketRequest' }
        default: { $ref: '#/components/responses/Error' }

  /attachments:
    post:
      operationId: createAttachment
      summary: Uploads a photo for a request
      description: 400 `invalid_image`; 413 `payload_too_large`; 429 `rate_limited`.
      x-access: member
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary, description: 'Required. A JPEG, PNG or WebP of at most 5 MB.' }
      responses:
        '201':
          description: The attachment. It is deleted after 7 days unless a request uses it.
          content:
            application/json:
              schema: { type: object, required: [id], properties: { id: { type: string, format: uuid } } }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{id}:
    get:
      operationId: getOwnAttachment
      summary: Returns a photo that the member uploaded
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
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
    get:
      operationId: listPayments
      summary: Lists the person's succeeded payments, latest first, 20 a page
      x-access: national
      parameters:
        - { name: from, in: query, description: The first day of `paidAt`., schema: { type: string, format: date } }
        - { name: to, in: query, description: The last day of `paidAt`., schema: { type: string, format: date } }
        - name: status
          in: query
          description: '`charged` adds the payments that failed with a charge of the wrong amount.'
          schema: { type: string, enum: [succeeded, charged], default: succeeded }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The payments.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentList' } } }
        default: { $ref: '#/components/responses/Error' }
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
      description: |
        A success with another amount than the payment's, or a second one with another `receiptNo`, settles no bill and
        is exported as due for refund.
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
      description: An open payment that is outdated is cancelled at the gateway.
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
      description: |
        A payment that has succeeded stays succeeded. 502 `gateway_unavailable` leaves it processing. One that never had
        a `paymentUrl` is cancelled without the gateway.
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }

  /points:
    get:
      operationId: listPoints
      summary: Lists the violation points of each licence
      x-access: national
      responses:
        '200':
          description: The licences with their points.
          content: { application/json: { schema: { $ref: '#/components/schemas/LicencePointsList' } } }
        default: { $ref: '#/components/responses/Error' }

  /licences:
    get:
      operationId: listLicences
      summary: Lists the member's licences
      x-access: national_member
      responses:
        '200':
          description: The licences.
          content: { application/json: { schema: { $ref: '#/components/schemas/LicenceList' } } }
        default: { $ref: '#/components/responses/Error' }

  /learner-permits:
    get:
      operationId: listLearnerPermits
      summary: Lists the person's learner permits, latest first
      x-access: national
      responses:
        '200':
          description: The permits.
          content: { application/json: { schema: { $ref: '#/components/schemas/LearnerPermitList' } } }
        default: { $ref: '#/components/responses/Error' }

  /vehicles:
    get:
      operationId: listVehicles
      summary: Lists the person's vehicles
      x-access: national
      responses:
        '200':
          description: The vehicles.
          content: { application/json: { schema: { $ref: '#/components/schemas/VehicleList' } } }
        default: { $ref: '#/components/responses/Error' }

  /vehicles/{plate}/mileage:
    get:
      operationId: getMileage
      summary: Returns the odometer readings of a vehicle's two latest inspections
      description: |
        400 `kind_required` if the person owns a car and a motorcycle with this plate and `kind` is absent.
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Plate'
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/VehicleKind' } }
      responses:
        '200':
          description: The vehicle and its readings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Mileage' } } }
        default: { $ref: '#/components/responses/Error' }

  /mileage-lookups:
    post:
      operationId: lookUpMileage
      summary: Returns the odometer readings of anyone's car, for a buyer
      description: |
        404 `not_found` for an unknown plate and a wrong month alike; 429 `rate_limited` after a person's 30th request in a day.
      x-access: national
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MileageLookupRequest' } } }
      responses:
        '200':
          description: The car's readings, with nothing about its owner.
          content: { application/json: { schema: { $ref: '#/components/schemas/MileageLookup' } } }
        default: { $ref: '#/components/responses/Error' }

  /eslip:
    post:
      operationId: createEslip
      summary: Emails the payment slip for a vehicle's unpaid fuel fees
      description: |
        A mail failure is a 201 with the status `failed`. 400 `kind_required`; 409 `nothing_due`; 429 `rate_limited`.
      x-access: national
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EslipRequest' } } }
      responses:
        '201':
          description: The recorded request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Eslip' } } }
        default: { $ref: '#/components/responses/Error' }

  /offices:
    get:
      operationId: listOffices
      summary: Lists the offices and stations with their queues
      x-access: public
      security: []
      responses:
        '200':
          description: The offices.
          content: { application/json: { schema: { $ref: '#/components/schemas/OfficeList' } } }
        default: { $ref: '#/components/responses/Error' }

  /announcements:
    get:
      operationId: listAnnouncements
      summary: Lists up to 10 announcements from offices within 20 km, nearest first
      x-access: public
      security: []
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, minimum: -90, maximum: 90 } }
        - { name: lng, in: query, required: true, schema: { type: number, minimum: -180, maximum: 180 } }
      responses:
        '200':
          description: The announcements.
          content: { application/json: { schema: { $ref: '#/components/schemas/AnnouncementList' } } }
        default: { $ref: '#/components/responses/Error' }

  /coaches:
    get:
      operationId: searchCoaches
      summary: Finds up to 10 tour coaches by plate, ignoring case, width and hyphens
      x-access: public
      security: []
      parameters:
        - {
            name: plate,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/PlateInput' },
          }
      responses:
        '200':
          description: The coaches.
          content: { application/json: { schema: { $ref: '#/components/schemas/CoachList' } } }
        default: { $ref: '#/components/responses/Error' }

  /coaches/{plate}:
    get:
      operationId: getCoach
      summary: Returns a tour coach and its latest position
      x-access: public
      security: []
      parameters:
        - $ref: '#/components/parameters/Plate'
      responses:
        '200':
          description: The coach.
          content: { application/json: { schema: { $ref: '#/components/schemas/Coach' } } }
        default: { $ref: '#/components/responses/Error' }

  /slots:
    get:
      operationId: listSlots
      summary: Lists future slots, earliest first
      description: |
        With `officeId`: that office's slots, including full ones. Without it: the first open slot of each office.
      x-access: public
      security: []
      parameters:
        - { name: type, in: query, required: true, schema: { $ref: '#/components/schemas/AppointmentType' } }
        - { name: officeId, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/RecordKey' } }
      responses:
        '200':
          description: The slots.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlotList' } } }
        default: { $ref: '#/components/responses/Error' }

  /test-eligibility:
    get:
      operationId: getTestEligibility
      summary: Returns the days on which the person's records allow a licence test
      description: It is advice only. A booking is not checked against it, because driving schools are exempt.
      x-access: national
      responses:
        '200':
          description: The dates.
          content: { application/json: { schema: { $ref: '#/components/schemas/TestEligibility' } } }
        default: { $ref: '#/components/responses/Error' }

  /appointments:
    get:
      operationId: listAppointments
      summary: Lists the person's appointments
      description: |
        `upcoming` holds the active bookings, earliest first, in one page. `past` holds all others, latest first.
        A guest's lists leave out inspections.
      x-access: national
      parameters:
        - { name: period, in: query, schema: { type: string, enum: [upcoming, past], default: upcoming } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The appointments.
          content: { application/json: { schema: { $ref: '#/components/schemas/AppointmentList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAppointment
      summary: Books a slot
      description: |
        Booking a slot that the person already holds returns that appointment. An inspection needs a member and one
        of their plates. 409 `slot_full`, `slot_unavailable`, `already_booked`, `time_conflict` or `cancellation_closed`.
      x-access: national
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppointmentRequest' } } }
      responses:
        '201':
          description: The appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }

  /appointments/{id}:
    get:
      operationId: getAppointment
      summary: Returns one appointment
      description: An inspection needs a member.
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200':
          description: The appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelAppointment
      summary: Cancels a booking, until 24 hours before its start
      description: |
        Idempotent. 409 `cancellation_closed`, or `appointment_replaced` if its time was changed.
      x-access: national
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200':
          description: The cancelled appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }

  /profile:
    get:
      operationId: getProfile
      summary: Returns the member's profile
      x-access: member
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }

  /profile/addresses:
    put:
      operationId: putAddresses
      summary: Replaces the residence and workplace addresses
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Addresses' } } }
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAddresses
      summary: Replaces only the addresses that the request has
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AddressChanges' } } }
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }

  /profile/preferences:
    patch:
      operationId: updatePreferences
      summary: Changes the language or the notification settings
      x-access: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PreferenceChanges' } } }
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }

  /messages:
    get:
      operationId: listMessages
      summary: Lists the member's messages, latest first
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/Error' }

  /messages/read-all:
    post:
      operationId: markAllMessagesRead
      summary: Marks every message as read
      x-access: member
      responses:
        '204':
          description: No message is unread.
        default: { $ref: '#/components/responses/Error' }

  /messages/{id}:
    get:
      operationId: getMessage
      summary: Returns one message
      x-access: member
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/RecordKey' } }
      responses:
        '200':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateMessage
      summary: Flags a message as read or as added to the calendar
      x-access: member
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/RecordKey' } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageChanges' } } }
      responses:
        '200':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }

  /questions:
    get:
      operationId: getQuestionBank
      summary: Returns a whole question bank with its pictures
      x-access: public
      security: []
      parameters:
        - { name: class, in: query, required: true, schema: { $ref: '#/components/schemas/VehicleKind' } }
        - { name: locale, in: query, required: true, schema: { $ref: '#/components/schemas/Locale' } }
        - {
            name: version,
            in: query,
            allowReserved: true,
            description: The version that the caller has.,
            schema: { $ref: '#/components/schemas/RecordKey' },
          }
      responses:
        '200':
          description: The bank.
          headers:
            Json-Length:
              description: The length of the decoded body in UTF-16 code units, for showing progress.
              schema: { type: integer }
          content: { application/json: { schema: { $ref: '#/components/schemas/QuestionBank' } } }
        '204': { description: The caller's version is current. }
        default: { $ref: '#/components/responses/Error' }

  /assistant:
    post:
      operationId: askAssistant
      summary: Answers a question
      description: |
        With a session, which it does not extend, it answers from that person's records. The reply is in the language
        of `text`, or in `locale` if `text` has no words. 429 `rate_limited`.
      x-access: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssistantQuestion' } } }
      responses:
        '200':
          description: The answer.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssistantAnswer' } } }
        default: { $ref: '#/components/responses/Error' }

  /authority/metrics:
    get:
      operationId: getMetrics
      summary: Returns this process's metrics for Prometheus
      x-access: authority
      security:
        - authorityApiKey: []
      responses:
        '200':
          description: The Prometheus text format. Each metric has a HELP line.
          content: { text/plain: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }

  /authority/attachments/{id}:
    get:
      operationId: getFiledAttachment
      summary: Returns a photo of a filed request
      x-access: authority
      security:
        - authorityApiKey: []
      parameters:
        - $ref: '#/components/parameters/Uuid'
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /authority/{recordType}:
    get:
      operationId: exportRecords
      summary: Lists the payments, appointments, addresses or eslips that have changed
      x-access: authority
      security:
        - authorityApiKey: []
      parameters:
        - $ref: '#/components/parameters/RecordType'
        - name: since
          in: query
          description: The `nextSince` of the previous export. Without it, all records. Ignored with `cursor`.
          allowReserved: true
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of records.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportPage' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putRecords
      summary: Inserts or updates a batch of the authority's records, all or nothing
      description: |
        An invalid item gets 400 `invalid_records`, with its index, field and cause in `message`.
        A body may have 10 MB and 100,000 values (else 413), and 16 levels of nesting (else 400).
        While another import of the type is running, the batch gets 503: send it again after `Retry-After`.
      x-access: authority
      security:
        - authorityApiKey: []
      parameters:
        - $ref: '#/components/parameters/RecordType'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecordBatch' } } }
      responses:
        '200':
          description: The batch is stored.
          content:
            application/json:
              schema:
                type: object
                required: [rowCount]
                properties:
                  rowCount: { type: integer }
                  warnings: { type: array, items: { type: string }, description: One for each ignored property. }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }
    pollToken: { type: http, scheme: bearer }
    authorityApiKey: { type: http, scheme: bearer }
    gatewaySignature:
      type: apiKey
      in: header
      name: X-Signature
      description: The hex HMAC-SHA256 of the raw body.

  parameters:
    Uuid: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Plate: { name: plate, in: path, required: true, schema: { $ref: '#/components/schemas/PlateInput' } }
    RecordType: { name: recordType, in: path, required: true, schema: { type: string, maxLength: 40 } }
    Cursor:
      name: cursor
      in: query
      allowReserved: true
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 400 }
    BillListStatus:
      name: status
      in: query
      description: |
        `unpaid` includes overdue and processing bills, earliest due date first, in one page.
        `paid` has the bills with nothing left to pay, withdrawn ones included, latest first, 20 a page.
        `history` adds the partly paid ones to that.
      schema: { type: string, enum: [unpaid, paid, history], default: unpaid }

  responses:
    Error:
      description: |
        Any operation can return 400 `invalid_request`, 401 `unauthorized`, 404 `not_found`, 413 `payload_too_large`,
        500 `internal_error` or 503 `service_unavailable`. Another person's record is a 404.
      headers:
        Retry-After: { description: 'Seconds to wait, with 423, 429 and 503.', schema: { type: integer } }
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    Payment:
      description: The payment.
      content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
    TicketRequest:
      description: The request.
      content: { application/json: { schema: { $ref: '#/components/schemas/TicketRequest' } } }
    Photo:
      description: The photo.
      content:
        image/jpeg: { schema: { type: string, format: binary } }
        image/png: { schema: { type: string, format: binary } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: For developers. The app shows its own text for `code`. }
    RecordKey: { type: string, minLength: 1, maxLength: 64 }
    PlateInput: { type: string, minLength: 1, maxLength: 20 }
    Locale: { type: string, enum: [zh, en] }
    VehicleKind: { type: string, enum: [car, motorcycle] }
    ScreenName:
      type: string
      enum:
        [
          Home,
          SignIn,
          RestrictionNotice,
          Tickets,
          TicketDetail,
          TicketCheck,
          TicketRequest,
          TicketRequests,
          Checkout,
          Payment,
          Receipt,
          Statement,
          Points,
          FuelFees,
          Vehicle,
          Mileage,
          MileageLookup,
          LearnerPermit,
          Appointments,
          MockTest,
          MockQuestions,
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
        - $ref: '#/components/schemas/DeviceCredentials'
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
    DeviceCredentials:
      type: object
      additionalProperties: false
      required: [mode, signInToken]
      properties:
        mode: { type: string, enum: [device] }
        signInToken: { type: string, minLength: 1, maxLength: 200 }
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

    DeviceRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        id: { type: string, format: uuid, description: A repeated request with this ID replaces the device's tokens. }
        name: { type: string, maxLength: 100, pattern: '\S' }
    DeviceTokens:
      type: object
      required: [id, signInToken, pollToken]
      properties:
        id: { type: string, format: uuid }
        signInToken: { type: string, description: Only for `POST /session`. }
        pollToken: { type: string, description: Only for `GET /device-updates`. }
    Device:
      type: object
      required: [id, name, mode, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        mode: { type: string, enum: [id_birthday, member] }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, description: A poll moves it at most once in 7 days. }
    DeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
    Marker:
      type: string
      format: date-time
      description: When something arrived. It is new to a phone if it is later than every marker of its kind before.
    DeviceUpdates:
      type: object
      required: [ticketMarker, messageMarkers, upcomingDates]
      properties:
        ticketMarker:
          type: string
          format: date-time
          nullable: true
          description: The Marker of the latest new ticket, unless it was since settled, withdrawn or reassigned.
        messageMarkers:
          type: array
          description: A member's latest unread message of each kind, except the one about new tickets.
          items:
            type: object
            required: [topic, marker]
            properties:
              topic: { type: string, enum: [payment, inspection, appointment, birthday, other] }
              marker: { $ref: '#/components/schemas/Marker' }
        upcomingDates: { type: array, items: { $ref: '#/components/schemas/UpcomingDate' } }
        preferences:
          type: object
          description: Members only.
          required: [pushOptIn, reminderOptIn]
          properties:
            pushOptIn: { type: boolean }
            reminderOptIn: { type: boolean }

    Summary:
      type: object
      required: [amountDue, payableAmount, counterAmount, ticketCount, fuelFeeCount, notices]
      properties:
        amountDue: { type: integer, description: The balance of all unpaid bills. }
        payableAmount: { type: integer, description: The part of `amountDue` that this session can pay online now. }
        counterAmount: { type: integer, description: The part of `amountDue` that must be handled at a counter. }
        ticketCount: { type: integer }
        fuelFeeCount: { type: integer }
        notices:
          type: array
          description: All of them, most serious consequence first.
          items: { $ref: '#/components/schemas/Notice' }
        unreadCount: { type: integer, description: Members only. }
        preferences:
          type: object
          description: Members only. `locale` is absent until the member has chosen one.
          required: [pushOptIn, reminderOptIn]
          properties:
            locale: { $ref: '#/components/schemas/Locale' }
            pushOptIn: { type: boolean }
            reminderOptIn: { type: boolean }
        latestTicket:
          type: object
          description: What the `ticketMarker` of `GET /device-updates` stands for.
          required: [marker, ticketNo]
          properties:
            marker: { $ref: '#/components/schemas/Marker' }
            ticketNo: { type: string, nullable: true, description: Null if several tickets arrived together. }
        latestMessage:
          type: object
          description: Members only. What the latest of the `messageMarkers` stands for.
          required: [marker, id]
          properties:
            marker: { $ref: '#/components/schemas/Marker' }
            id: { type: string }
        upcomingDates:
          type: array
          description: What the app schedules reminders for; from today, earliest first, 60 at most.
          items: { $ref: '#/components/schemas/UpcomingDate' }
    UpcomingDate:
      type: object
      required: [type, date]
      properties:
        type: { type: string, enum: [ticket_due, fuel_fee_due, inspection_due, appointment, birthday] }
        date: { type: string, format: date }
    Notice:
      type: object
      description: |
        | `type` | Fields | `screen` |
        | --- | --- | --- |
        | `payment_processing` | count, amount, paymentId | Payment |
        | `refund_due` | amount (not yet refunded), paymentId if only one payment has a refund | Receipt or Statement |
        | `ticket_overdue`, `ticket_due` | count, amount (the total), date (the earliest), countOnDate | Tickets |
        | `fuel_fee_overdue`, `fuel_fee_due` | count, amount (the total), date (the earliest), countOnDate | FuelFees |
        | `inspection_due`, `inspection_overdue` | count, vehicles, plate, kind, date, deadline | Mileage |
        | `points_warning` | kind, points, suspensionPoints | Points |
        | `licence_suspended`, `licence_revoked` | kind | Points |
        | `licence_expiring`, `licence_expired` | kind, date | Offices |
        | `permit_expiring` | count, date | LearnerPermit |
        | `appointment_upcoming`, `appointment_withdrawn` | count (if withdrawn), appointmentType, date, an inspection's plate and kind | Appointments |

        A notice with a `count` stands for that many records. Its other fields describe the earliest, unless noted.
      required: [id, type, severity, screen]
      properties:
        id: { type: string }
        type:
          type: string
          enum:
            [
              payment_processing,
              refund_due,
              ticket_overdue,
              ticket_due,
              fuel_fee_overdue,
              fuel_fee_due,
              inspection_due,
              inspection_overdue,
              points_warning,
              licence_expiring,
              licence_expired,
              licence_suspended,
              licence_revoked,
              permit_expiring,
              appointment_upcoming,
              appointment_withdrawn,
            ]
        severity: { type: string, enum: [danger, warning, info] }
        screen: { $ref: '#/components/schemas/ScreenName' }
        date: { type: string, format: date }
        count: { type: integer }
        amount: { type: integer }
        paymentId: { type: string, format: uuid }
        plate: { type: string }
        kind: { $ref: '#/components/schemas/VehicleKind' }
        deadline: { type: string, format: date }
        countOnDate: { type: integer, description: How many of the bills are due on `date`. }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        points: { type: integer }
        suspensionPoints: { type: integer }
        appointmentType: { $ref: '#/components/schemas/AppointmentType' }

    Bill:
      type: object
      required:
        [
          amount,
          balance,
          refundDue,
          refundedAmount,
          dueDate,
          dueSoonDate,
          status,
          isPayableOnline,
          isVoided,
          paymentId,
          paidAt,
          receiptNo,
        ]
      properties:
        amount: { type: integer, description: The authority's current amount. }
        balance: { type: integer, description: What is left to pay. }
        refundDue: { type: integer, description: 'What the person paid here beyond what they owed, refunded or not.' }
        refundedAmount: { type: integer, description: The part of `refundDue` that the authority has paid back. }
        refundedAt: { type: string, format: date-time, description: The latest refund. }
        dueDate: { type: string, format: date }
        dueSoonDate: { type: string, format: date, description: The first day on which the bill counts as due soon. }
        status:
          type: string
          enum: [unpaid, overdue, processing, paid]
          description: '`paid` means that nothing is left to pay, also for a withdrawn bill.'
        isPayableOnline: { type: boolean }
        isVoided: { type: boolean, description: The authority withdrew the bill. }
        voidedAt: { type: string, format: date-time }
        isReassigned:
          type: boolean
          description: Present if the bill is now another person's. It is then described as it was at its payment.
        isPaymentUnstarted:
          type: boolean
          description: Present if the open payment has no payment page, because the gateway was unavailable.
        paymentId:
          type: string
          format: uuid
          nullable: true
          description: The open payment while processing, else the person's latest succeeded payment.
        paidAt: { type: string, format: date-time, nullable: true }
        receiptNo: { type: string, nullable: true }
    BillReceipts:
      type: array
      description: The person's payments of the bill, latest first, and then the one that they made elsewhere.
      items:
        type: object
        required: [paymentId, receiptNo, paidAt, amount]
        properties:
          paymentId: { type: string, format: uuid, nullable: true, description: Null for a payment made elsewhere. }
          receiptNo: { type: string, nullable: true }
          paidAt: { type: string, format: date-time }
          amount: { type: integer, nullable: true }
    Ticket:
      allOf:
        - $ref: '#/components/schemas/Bill'
        - type: object
          required: [ticketNo, kind, plate, issuedAt, place, placeEn, offence, offenceEn]
          properties:
            ticketNo: { type: string }
            kind: { type: string, enum: [car, motorcycle, null], nullable: true }
            plate: { type: string, nullable: true }
            issuedAt: { type: string, format: date-time }
            place: { type: string }
            placeEn: { type: string, nullable: true }
            offence: { type: string }
            offenceEn: { type: string, nullable: true }
            request: { $ref: '#/components/schemas/TicketRequestSummary' }
    Barcodes:
      type: object
      description: Code 39. Null if the bill is overdue, partly paid or being paid, and for a restricted session.
      required: [barcode1, barcode2, barcode3]
      properties:
        barcode1: { type: string, nullable: true }
        barcode2: { type: string, nullable: true }
        barcode3: { type: string, nullable: true }
    TicketDetail:
      allOf:
        - $ref: '#/components/schemas/Ticket'
        - $ref: '#/components/schemas/Barcodes'
        - type: object
          required: [receipts, requests, canViewPhotos]
          properties:
            article: { type: string, nullable: true }
            issuer: { type: string, nullable: true }
            officeId: { type: string, nullable: true, description: The office that handles the ticket. }
            points: { type: integer, nullable: true }
            speedLimitKmh: { type: integer, nullable: true }
            measuredSpeedKmh: { type: integer, nullable: true }
            photoCount: { type: integer, nullable: true }
            canViewPhotos: { type: boolean, description: The ticket has photos and an evidence server is set. }
            amountWithin30Days: { type: integer, nullable: true }
            amountWithin60Days: { type: integer, nullable: true }
            amountAfter60Days: { type: integer, nullable: true }
            requests:
              type: array
              description: Those not withdrawn, open ones first and then the latest. `request` is the first, if any.
              items: { $ref: '#/components/schemas/TicketRequestSummary' }
            receipts: { $ref: '#/components/schemas/BillReceipts' }
    TicketList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ticket' } }
        nextCursor: { type: string, nullable: true }
    TicketRequestType: { type: string, enum: [objection, driver_transfer, instalments] }
    TicketRequestStatus: { type: string, enum: [submitted, in_review, accepted, rejected, withdrawn] }
    TicketRequestSummary:
      type: object
      required: [id, type, status]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TicketRequestType' }
        status: { $ref: '#/components/schemas/TicketRequestStatus' }
    TicketRequestInput:
      type: object
      additionalProperties: false
      required: [id, ticketNo, type, statement]
      properties:
        id: { type: string, format: uuid, description: 'Chosen by the caller, who repeats it in a retry.' }
        ticketNo: { $ref: '#/components/schemas/RecordKey' }
        type: { $ref: '#/components/schemas/TicketRequestType' }
        statement: { type: string, pattern: '\S', maxLength: 2000 }
        reason:
          type: string
          minLength: 1
          maxLength: 100
          description: |
            The app sends `wrong_details`, `unclear_sign`, `emergency` or `other` with an objection, and `hardship` or
            `disaster` with instalments.
        attachmentIds: { type: array, maxItems: 5, uniqueItems: true, items: { type: string, format: uuid } }
        driver:
          type: object
          description: Required with `driver_transfer`, and only with it.
          additionalProperties: false
          required: [name, nationalId]
          properties:
            name: { type: string, pattern: '\S', maxLength: 100 }
            nationalId: { type: string, minLength: 1, maxLength: 32 }
        instalmentCount: { type: integer, description: 'Required with `instalments`, and only with it.' }
    TicketRequest:
      allOf:
        - $ref: '#/components/schemas/TicketRequestSummary'
        - type: object
          description: It describes its ticket as that was at filing.
          required: [caseNo, ticketNo, offence, amount, statement, attachmentIds, createdAt]
          properties:
            caseNo: { type: string }
            ticketNo: { type: string }
            plate: { type: string, nullable: true }
            offence: { type: string }
            offenceEn: { type: string, nullable: true }
            officeId: { type: string, nullable: true }
            amount: { type: integer, description: "The ticket's balance, or its amount if it was paid." }
            reason: { type: string, nullable: true }
            statement: { type: string }
            attachmentIds: { type: array, items: { type: string, format: uuid } }
            driver:
              type: object
              nullable: true
              required: [name, maskedNationalId]
              properties: { name: { type: string }, maskedNationalId: { type: string } }
            instalmentCount: { type: integer, nullable: true }
            monthlyAmount: { type: integer, nullable: true, description: The last instalment is the remainder. }
            reply: { type: string, nullable: true }
            replyEn: { type: string, nullable: true }
            createdAt: { type: string, format: date-time }
            reviewStartedAt: { type: string, format: date-time, nullable: true }
            decidedAt: { type: string, format: date-time, nullable: true }
            withdrawnAt: { type: string, format: date-time, nullable: true }
    TicketRequestList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketRequest' } }
        nextCursor: { type: string, nullable: true }
    FuelFee:
      allOf:
        - $ref: '#/components/schemas/Bill'
        - $ref: '#/components/schemas/Barcodes'
        - type: object
          required: [id, kind, plate, year, quarter, receipts]
          properties:
            id: { type: string }
            kind: { $ref: '#/components/schemas/VehicleKind' }
            plate: { type: string }
            year: { type: integer }
            quarter: { type: integer, nullable: true }
            receipts: { $ref: '#/components/schemas/BillReceipts' }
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
      required: [id, status, amount, isOutdated, paymentUrl, receiptNo, paidAt, createdAt, items, unmatchedCharges]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { type: integer }
        isOutdated: { type: boolean, description: An item has a `change`. }
        paymentUrl:
          type: string
          nullable: true
          description: Set while the payment is processing and not outdated, once the gateway has the order.
        receiptNo: { type: string, nullable: true, description: 'A succeeded payment has one, which never changes.' }
        paidAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
        items: { type: array, items: { $ref: '#/components/schemas/PaymentItem' } }
        unmatchedAmount: { type: integer, description: 'The total of `unmatchedCharges`, if there are any.' }
        unmatchedCharges: { type: array, items: { $ref: '#/components/schemas/UnmatchedCharge' } }
    PaymentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payment' } }
        nextCursor: { type: string, nullable: true }
    PaymentStatus: { type: string, enum: [processing, succeeded, cancelled, failed] }
    Charge:
      type: object
      required: [amount, refundDue, refundedAmount, refundedAt]
      properties:
        amount: { type: integer }
        refundDue: { type: integer, description: 'The part of `amount` that is due back, refunded or not.' }
        refundedAmount: { type: integer }
        refundedAt: { type: string, format: date-time, nullable: true, description: The latest refund. }
    PaymentItem:
      allOf:
        - $ref: '#/components/schemas/Charge'
        - type: object
          description: |
            Describes the bill as it was when the payment was created: a ticket by `issuedAt`, `place` and `offence`, a
            fuel fee by `year` and `quarter`.
          required: [type, key, plate, balance, change]
          properties:
            type: { type: string, enum: [ticket, fuel_fee] }
            key: { type: string, description: The ticket's `ticketNo` or the fuel fee's `id`. }
            plate: { type: string, nullable: true }
            balance: { type: integer, description: What the payer still owes on the bill. }
            change:
              type: string
              nullable: true
              enum: [reassigned, withdrawn, paid, counter_only, repriced, null]
              description: Why `amount` can no longer be charged. Null once the payment has succeeded.
            issuedAt: { type: string, format: date-time }
            place: { type: string }
            placeEn: { type: string, nullable: true }
            offence: { type: string, nullable: true }
            offenceEn: { type: string, nullable: true }
            year: { type: integer, nullable: true }
            quarter: { type: integer, nullable: true }
    UnmatchedCharge:
      allOf:
        - $ref: '#/components/schemas/Charge'
        - type: object
          description: A charge of the wrong amount, or a second one for the order. It settled no bill.
          required: [receiptNo, paidAt]
          properties:
            receiptNo: { type: string, nullable: true }
            paidAt: { type: string, format: date-time }
    GatewayOrder:
      type: object
      required: [orderId, status, amount]
      properties:
        orderId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        amount: { type: integer, minimum: 0, maximum: 2000000000 }
        receiptNo: { type: string, nullable: true, maxLength: 64 }

    Licence:
      type: object
      required: [kind, licenceNo, class, classEn, expiresAt, status]
      properties:
        kind: { $ref: '#/components/schemas/VehicleKind' }
        licenceNo: { type: string, description: Masked. }
        class: { type: string }
        classEn: { type: string, nullable: true }
        expiresAt: { type: string, format: date }
        status: { type: string, enum: [valid, suspended, revoked, expired] }
    LicenceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Licence' } }
    PointEntry:
      type: object
      required: [id, licenceNo, date, points, reason, reasonEn, expiresAt, lastCountedDate, isCounted]
      properties:
        id: { type: string }
        licenceNo: { type: string }
        date: { type: string, format: date }
        points: { type: integer }
        reason: { type: string }
        reasonEn: { type: string, nullable: true }
        expiresAt: { type: string, format: date }
        lastCountedDate: { type: string, format: date, description: The earlier of `expiresAt` and 12 months on. }
        isCounted: { type: boolean, description: The entry is part of `totalPoints`. }
        deductedPoints: { type: integer, description: Courses only. What it still takes off `totalPoints`. }
    LicencePoints:
      type: object
      required: [kind, licenceNo, class, classEn, sanction, totalPoints, level, suspensionPoints, nextExpiry, entries]
      properties:
        kind: { $ref: '#/components/schemas/VehicleKind' }
        licenceNo: { type: string }
        class: { type: string }
        classEn: { type: string, nullable: true }
        sanction: { type: string, nullable: true, enum: [suspended, revoked, null] }
        totalPoints: { type: integer, description: The unexpired points of the last 12 months that no course removed. }
        level: { type: string, enum: [normal, warning, suspension] }
        suspensionPoints: { type: integer, description: The total at which `level` is `suspension`. }
        nextExpiry: { type: string, format: date, nullable: true, description: The last day before the total falls. }
        entries: { type: array, items: { $ref: '#/components/schemas/PointEntry' } }
    LicencePointsList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LicencePoints' } }
    LearnerPermit:
      type: object
      required: [permitNo, class, classEn, issuedAt, expiresAt, expiryNoticeDate, status]
      properties:
        permitNo: { type: string }
        class: { type: string }
        classEn: { type: string, nullable: true }
        issuedAt: { type: string, format: date }
        expiresAt: { type: string, format: date }
        expiryNoticeDate: { type: string, format: date, description: The first day on which it counts as expiring. }
        status: { type: string, enum: [valid, expired] }
    LearnerPermitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LearnerPermit' } }

    Vehicle:
      type: object
      required: [kind, plate, ownerRef, manufactureMonth, nextInspection, inspectionNoticeDate, inspectionDeadline]
      properties:
        kind: { $ref: '#/components/schemas/VehicleKind' }
        plate: { type: string }
        ownerRef: { type: string }
        manufactureMonth: { type: string, nullable: true, example: 2018-03 }
        nextInspection: { type: string, format: date, nullable: true }
        inspectionNoticeDate:
          type: string
          format: date
          nullable: true
          description: The first day on which the inspection counts as due.
        inspectionDeadline: { type: string, format: date, nullable: true }
    VehicleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
    MileageReading:
      type: object
      required: [plate, readAt, km, source, sourceEn]
      properties:
        plate: { type: string }
        readAt: { type: string, format: date }
        km: { type: integer }
        source: { type: string }
        sourceEn: { type: string, nullable: true }
    Mileage:
      type: object
      required: [vehicle, readings]
      properties:
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        readings: { $ref: '#/components/schemas/MileageReadings' }
    MileageLookupRequest:
      type: object
      additionalProperties: false
      required: [plate, manufactureMonth]
      properties:
        plate: { $ref: '#/components/schemas/PlateInput' }
        manufactureMonth:
          { type: string, maxLength: 20, description: '`2018-03`, or in ROC years `107/03` or `10703`.' }
    MileageLookup:
      type: object
      required: [readings, nextInspection]
      properties:
        readings: { $ref: '#/components/schemas/MileageReadings' }
        nextInspection: { type: string, format: date, nullable: true }
    MileageReadings:
      type: array
      description: The latest reading of each of the last two days that have one, latest first.
      items: { $ref: '#/components/schemas/MileageReading' }
    EslipRequest:
      type: object
      additionalProperties: false
      required: [plate, email]
      properties:
        plate: { $ref: '#/components/schemas/PlateInput' }
        kind: { $ref: '#/components/schemas/VehicleKind' }
        email: { type: string, format: email, maxLength: 254 }
        locale: { $ref: '#/components/schemas/Locale' }
    Eslip:
      type: object
      required: [id, kind, plate, email, requestedAt, status]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/VehicleKind' }
        plate: { type: string }
        email: { type: string }
        requestedAt: { type: string, format: date-time }
        status: { type: string, enum: [sent, failed] }
        failureReason: { type: string, enum: [recipient_rejected, mail_unavailable] }

    Counter:
      type: object
      required: [name, nameEn, waiting, updatedAt]
      properties:
        name: { type: string }
        nameEn: { type: string, nullable: true }
        waiting: { type: integer }
        updatedAt: { type: string, format: date-time }
    Office:
      type: object
      required: [id, kind, name, nameEn, address, addressEn, city, cityEn, phone, lat, lng, hours, hoursEn, counters]
      properties:
        id: { type: string }
        kind: { type: string, enum: [vehicle, adjudication], description: An adjudication office handles only tickets. }
        name: { type: string }
        nameEn: { type: string, nullable: true }
        address: { type: string }
        addressEn: { type: string, nullable: true }
        city: { type: string }
        cityEn: { type: string, nullable: true }
        phone: { type: string }
        lat: { type: number }
        lng: { type: number }
        hours: { type: string, nullable: true }
        hoursEn: { type: string, nullable: true }
        counters: { type: array, items: { $ref: '#/components/schemas/Counter' } }
    OfficeList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Office' } }
    Announcement:
      type: object
      required: [id, officeId, officeName, officeNameEn, distanceKm, title, titleEn, body, bodyEn, publishedAt]
      properties:
        id: { type: string }
        officeId: { type: string }
        officeName: { type: string }
        officeNameEn: { type: string, nullable: true }
        distanceKm: { type: number }
        title: { type: string }
        titleEn: { type: string, nullable: true }
        body: { type: string }
        bodyEn: { type: string, nullable: true }
        publishedAt: { type: string, format: date-time }
    NearestOffice:
      type: object
      description: Present when no office is within 20 km.
      required: [id, name, nameEn, distanceKm]
      properties:
        id: { type: string }
        name: { type: string }
        nameEn: { type: string, nullable: true }
        distanceKm: { type: number }
    AnnouncementList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        nearestOffice: { $ref: '#/components/schemas/NearestOffice' }
    Coach:
      type: object
      required: [plate, operator, operatorEn, lat, lng, speedKmh, reportedAt, inspectionValid, insuranceValid]
      properties:
        plate: { type: string }
        operator: { type: string }
        operatorEn: { type: string, nullable: true }
        lat: { type: number }
        lng: { type: number }
        speedKmh: { type: integer }
        reportedAt: { type: string, format: date-time }
        inspectionValid: { type: boolean }
        insuranceValid: { type: boolean }
    CoachList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Coach' } }

    AppointmentType: { type: string, enum: [licence_car, licence_moto, bus_training, inspection] }
    OfficeLocation:
      type: object
      required: [name, nameEn, address, addressEn, phone, lat, lng]
      properties:
        name: { type: string }
        nameEn: { type: string, nullable: true }
        address: { type: string }
        addressEn: { type: string, nullable: true }
        phone: { type: string }
        lat: { type: number }
        lng: { type: number }
    Slot:
      type: object
      description: The list across offices includes `office`.
      required: [id, type, officeId, slotStart, seatsLeft]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/AppointmentType' }
        officeId: { type: string }
        office: { $ref: '#/components/schemas/OfficeLocation' }
        slotStart: { type: string, format: date-time }
        seatsLeft: { type: integer }
    SlotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        fullOfficeIds:
          type: array
          description: Without `officeId`, the offices whose future slots of the type are all full.
          items: { type: string }
    TestEligibility:
      type: object
      required: [minimumAgeDate, newPermitDate, carPermitPeriods]
      properties:
        minimumAgeDate:
          { type: string, format: date, description: 'The 18th birthday, or today if that is past or unknown.' }
        newPermitDate: { type: string, format: date, description: The earliest car test with a permit not yet issued. }
        carPermitPeriods:
          type: array
          description: For each unexpired car permit, from the day it is three months old to its last day. Oldest first.
          items:
            type: object
            required: [from, until]
            properties:
              from: { type: string, format: date }
              until: { type: string, format: date }
    AppointmentRequest:
      type: object
      additionalProperties: false
      required: [slotId]
      properties:
        slotId: { $ref: '#/components/schemas/RecordKey' }
        plate: { $ref: '#/components/schemas/PlateInput' }
        kind: { $ref: '#/components/schemas/VehicleKind' }
        replacesId: { type: string, format: uuid }
    Appointment:
      type: object
      required: [id, referenceNo, type, slotId, officeId, office, slotStart, plate, kind, status, cancellationReason]
      properties:
        id: { type: string, format: uuid }
        referenceNo: { type: string, description: The number to quote at the counter. }
        type: { $ref: '#/components/schemas/AppointmentType' }
        slotId: { type: string }
        officeId: { type: string }
        office: { $ref: '#/components/schemas/OfficeLocation' }
        slotStart: { type: string, format: date-time }
        plate: { type: string, nullable: true }
        kind: { type: string, nullable: true, enum: [car, motorcycle, null] }
        status: { type: string, enum: [booked, cancelled, attended, no_show] }
        cancellationReason:
          { type: string, nullable: true, enum: [by_user, replaced, slot_withdrawn, vehicle_removed, null] }
    AppointmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Appointment' } }
        withdrawnItems:
          type: array
          description: With `upcoming`, the future bookings that an office withdrew and the person has not booked again.
          items: { $ref: '#/components/schemas/Appointment' }
        nextCursor: { type: string, nullable: true }

    Address:
      type: object
      additionalProperties: false
      required: &addressFieldNames [postcode, city, district, street]
      properties: &addressFields
        postcode: { type: string, pattern: '^\d{3,6}$' }
        city: { type: string, minLength: 1, maxLength: 20 }
        district: { type: string, minLength: 1, maxLength: 20 }
        street: { type: string, minLength: 1, maxLength: 100 }
    Addresses:
      type: object
      description: Without `workAddress`, the stored workplace address is removed.
      additionalProperties: false
      required: [residenceAddress]
      properties:
        residenceAddress: { $ref: '#/components/schemas/Address' }
        workAddress: { $ref: '#/components/schemas/Address' }
    AddressChanges:
      type: object
      description: A null `workAddress` removes it. `residenceAddress` is required until one is stored.
      additionalProperties: false
      minProperties: 1
      properties:
        residenceAddress: { $ref: '#/components/schemas/Address' }
        workAddress:
          type: object
          nullable: true
          additionalProperties: false
          required: *addressFieldNames
          properties: *addressFields
    PreferenceChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        pushOptIn: { type: boolean }
        reminderOptIn: { type: boolean }
    Profile:
      type: object
      required: [name, birthDate, locale, pushOptIn, reminderOptIn]
      properties:
        name: { type: string }
        birthDate: { type: string, format: date, nullable: true }
        residenceAddress: { $ref: '#/components/schemas/Address' }
        workAddress: { $ref: '#/components/schemas/Address' }
        locale: { $ref: '#/components/schemas/Locale' }
        pushOptIn: { type: boolean }
        reminderOptIn: { type: boolean }
    Message:
      type: object
      required:
        [id, title, titleEn, body, bodyEn, eventStart, event, screen, appointmentId, receivedAt, read, addedToCalendar]
      properties:
        id: { type: string }
        title: { type: string }
        titleEn: { type: string, nullable: true }
        body: { type: string }
        bodyEn: { type: string, nullable: true }
        eventStart: { type: string, format: date-time, nullable: true }
        event:
          type: object
          nullable: true
          description: What a calendar should show now. Null once the bill is settled, or the inspection or booking is gone.
          required: [key, startAt, isAllDay]
          properties:
            key: { type: string, description: Shared by the messages about one thing. A correction changes it. }
            startAt: { type: string, format: date-time, description: Midnight in Taipei if `isAllDay`. }
            isAllDay: { type: boolean }
        screen: { type: string, nullable: true, description: The ScreenName of the screen that it is about. }
        appointmentId: { type: string, format: uuid, nullable: true }
        requestId: { type: string, format: uuid, description: The ticket request that it is about. }
        receivedAt: { type: string, format: date-time }
        read: { type: boolean }
        addedToCalendar: { type: boolean }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MessageChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        read: { type: boolean }
        addedToCalendar: { type: boolean }

    Question:
      type: object
      description: With an empty `text`, the picture is the question.
      required:
        [id, topic, text, options, textAfterOptions, answerIndex, imageIds, optionImageIds, explanation, article]
      properties:
        id: { type: string }
        topic: { type: string }
        text: { type: string }
        options: { type: array, items: { type: string } }
        textAfterOptions: { type: string, nullable: true }
        answerIndex: { type: integer }
        imageIds: { type: array, items: { type: string } }
        optionImageIds: { type: array, items: { type: string } }
        explanation: { type: string, nullable: true }
        article: { type: string, nullable: true }
    QuestionBank:
      type: object
      required: [version, source, items, images]
      properties:
        version: { type: string }
        source: { type: string, enum: [practice, official] }
        items: { type: array, items: { $ref: '#/components/schemas/Question' } }
        images: { type: object, description: Data URIs by image ID., additionalProperties: { type: string } }

    AssistantQuestion:
      type: object
      additionalProperties: false
      required: [text, locale]
      properties:
        text: { type: string, minLength: 1, maxLength: 500 }
        locale: { $ref: '#/components/schemas/Locale' }
    AssistantLink:
      type: object
      required: [screen]
      properties:
        screen: { $ref: '#/components/schemas/ScreenName' }
        params:
          type: object
          description: The route parameters of a screen that shows one record, such as `ticketNo`.
          additionalProperties: { type: string }
    AssistantAnswer:
      type: object
      description: With `isFallback`, it asks which of `suggestions` was meant, or declines if there are none.
      required: [text, links, isFallback, suggestions]
      properties:
        text: { type: string }
        links: { type: array, items: { $ref: '#/components/schemas/AssistantLink' } }
        isFallback: { type: boolean }
        suggestions: { type: array, description: The questions of the nearest topics., items: { type: string } }
        question: { type: string, description: The topic question that `text` answers. }
        source: { type: string, description: The articles of law behind `text`. }
        otherMatches: { type: array, description: The questions of the next nearest topics., items: { type: string } }

    RecordBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 1000, items: { type: object, additionalProperties: true } }
    ExportPage:
      type: object
      description: docs/records.md lists the fields of each type's items.
      required: [items, nextCursor, nextSince]
      properties:
        items: { type: array, items: { type: object, additionalProperties: true } }
        nextCursor: { type: string, nullable: true }
        nextSince: { type: string, format: date-time, nullable: true, description: Set on the last page. }
