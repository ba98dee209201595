openapi: 3.0.3
info:
  title: Seatmate API
  version: '1'
paths:
  /auth/forgot:
    post:
      operationId: auth_forgot_create
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/link:
    post:
      operationId: auth_link_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingLinkRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trip'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/register:
    post:
      operationId: auth_register_create
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /books:
    post:
      operationId: books_create
      tags:
      - books
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /books/{id}:
    get:
      operationId: books_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Book'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /books/{id}/file:
    get:
      operationId: books_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - books
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /checklist:
    get:
      operationId: checklist_list
      parameters:
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - checklist
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ChecklistItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /checklist/{id}:
    put:
      operationId: checklist_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklist
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistItemRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistItem'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: checklist_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Lets a deletion that overtakes the record's first PUT leave a
          tombstone.
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - checklist
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistItem'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /deletion-requests:
    post:
      operationId: deletion_requests_create
      tags:
      - deletion-requests
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /devices:
    post:
      operationId: devices_create
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /devices/{token}:
    delete:
      operationId: devices_destroy
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /documents/{id}/file:
    get:
      operationId: documents_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /emergency:
    post:
      operationId: emergency_create
      tags:
      - emergency
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmergencyReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /emergency/{id}:
    get:
      operationId: emergency_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - emergency
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: health_retrieve
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /help:
    get:
      operationId: help_list
      description: Lists the articles of all languages, so that a change of language
        works offline.
      tags:
      - help
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HelpArticle'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /journal:
    get:
      operationId: journal_list
      parameters:
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - journal
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/JournalEntry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /journal/{id}:
    put:
      operationId: journal_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - journal
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JournalEntryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JournalEntry'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: journal_destroy
      parameters:
      - in: query
        name: baseUpdatedAt
        schema:
          type: string
          format: date-time
          nullable: true
      - in: query
        name: dayIndex
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: installationId
        schema:
          type: string
          format: uuid
      - in: query
        name: resolvedConflictIds
        schema:
          type: array
          items:
            type: string
            format: uuid
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Lets a deletion that overtakes the record's first PUT leave a
          tombstone.
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - journal
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JournalEntry'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: media_create
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoUpload'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /media/{key}:
    get:
      operationId: media_retrieve
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          default: full
          minLength: 1
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages:
    get:
      operationId: messages_list
      tags:
      - messages
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /messages/{id}/receipt:
    put:
      operationId: messages_receipt_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /offers:
    get:
      operationId: offers_list
      tags:
      - offers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Offer'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /offers/{id}/enquiries:
    post:
      operationId: offers_enquiries_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - offers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnquiryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /operator:
    get:
      operationId: operator_retrieve
      description: A route that needs no account and ignores a stale bearer header.
      tags:
      - operator
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /places:
    get:
      operationId: places_list
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /pois:
    get:
      operationId: pois_list
      parameters:
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
      tags:
      - pois
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Poi'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /pois/{id}:
    put:
      operationId: pois_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pois
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PoiRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poi'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: pois_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: tripId
        schema:
          type: string
          format: uuid
        description: Lets a deletion that overtakes the record's first PUT leave a
          tombstone.
      - in: query
        name: updatedAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - pois
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poi'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /profile:
    get:
      operationId: profile_retrieve
      tags:
      - profile
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /profile/change-requests:
    get:
      operationId: profile_change_requests_list
      tags:
      - profile
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProfileChange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: profile_change_requests_create
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileChange'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /profile/verification:
    post:
      operationId: profile_verification_create
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /tracking/{secret}:
    get:
      operationId: tracking_retrieve
      description: Answers 200 to an unusable report too, because a tracker would
        resend it forever.
      parameters:
      - in: path
        name: secret
        schema:
          type: string
        required: true
      tags:
      - tracking
      responses:
        '200':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: tracking_create
      description: Answers 200 to an unusable report too, because a tracker would
        resend it forever.
      parameters:
      - in: path
        name: secret
        schema:
          type: string
        required: true
      tags:
      - tracking
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /trips:
    get:
      operationId: trips_list
      tags:
      - trips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Trip'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /trips/{id}/bus-position:
    get:
      operationId: trips_bus_position_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusPosition'
          description: ''
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
          maxLength: 1000
      required:
      - access
    Book:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - rendering
          - ready
          - failed
          type: string
          readOnly: true
        sizeBytes:
          type: integer
          readOnly: true
        fileUrl:
          type: string
          format: uri
          readOnly: true
      required:
      - fileUrl
      - id
      - sizeBytes
      - status
      - tripId
    BookRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
      required:
      - id
      - tripId
    BookingLinkRequest:
      type: object
      properties:
        bookingNumber:
          type: string
          minLength: 1
          maxLength: 60
        surname:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - bookingNumber
      - surname
    BusPosition:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
          readOnly: true
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        heading:
          type: number
          format: double
          nullable: true
        recordedAt:
          type: string
          format: date-time
      required:
      - heading
      - lat
      - lon
      - recordedAt
      - tripId
    ChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        tripId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        category:
          type: string
          maxLength: 80
        label:
          type: string
          maxLength: 80
        checked:
          type: boolean
        fromTemplate:
          type: boolean
          readOnly: true
        sortOrder:
          type: integer
          maximum: 1000000000
          minimum: 0
      required:
      - category
      - checked
      - customerId
      - fromTemplate
      - id
      - label
      - sortOrder
      - tripId
      - updatedAt
    ChecklistItemRequest:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        category:
          type: string
          minLength: 1
          maxLength: 80
        label:
          type: string
          minLength: 1
          maxLength: 80
        checked:
          type: boolean
        sortOrder:
          type: integer
          maximum: 1000000000
          minimum: 0
      required:
      - category
      - checked
      - label
      - sortOrder
      - tripId
      - updatedAt
    ConflictCopy:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/JournalPhoto'
      required:
      - id
      - photos
      - text
    ConflictCopyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
        photos:
          type: array
          items:
            $ref: '#/components/schemas/JournalPhotoRequest'
      required:
      - id
      - photos
      - text
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authUid:
          type: string
          format: uuid
        firstName:
          type: string
        lastName:
          type: string
        birthDate:
          type: string
          format: date
          nullable: true
        street:
          type: string
        postalCode:
          type: string
        city:
          type: string
        country:
          type: string
        phone:
          type: string
        email:
          type: string
      required:
      - authUid
      - birthDate
      - city
      - country
      - email
      - firstName
      - id
      - lastName
      - phone
      - postalCode
      - street
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
        status:
          enum:
          - pending
          - done
          type: string
      required:
      - createdAt
      - customerId
      - id
      - status
    DeparturePoint:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - lat
      - lon
      - name
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
          pattern: ^[-a-zA-Z0-9_]+$
      required:
      - token
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        type:
          enum:
          - confirmation
          - voucher
          - other
          type: string
        title:
          type: string
        fileUrl:
          type: string
          format: uri
          readOnly: true
        sizeBytes:
          type: integer
        version:
          type: string
          description: Changes when staff replace the file.
      required:
      - fileUrl
      - id
      - sizeBytes
      - title
      - tripId
      - type
      - version
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmergencyReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyMeters:
          type: integer
          maximum: 40000000
          minimum: 0
          nullable: true
        locatedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        acknowledged:
          type: boolean
          readOnly: true
      required:
      - acknowledged
      - createdAt
      - customerId
      - id
      - tripId
    EmergencyReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyMeters:
          type: integer
          maximum: 40000000
          minimum: 0
          nullable: true
        locatedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - tripId
    EnquiryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        travellerCount:
          type: integer
          maximum: 20
          minimum: 1
        note:
          type: string
          default: ''
          maxLength: 1000
      required:
      - id
      - travellerCount
    Guide:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
      required:
      - name
      - phone
    HelpArticle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        language:
          type: string
        topic:
          enum:
          - bus
          - emergency
          - trips
          - itinerary
          - crew
          - documents
          - journal
          - book
          - checklist
          - places
          - messages
          - offers
          - offline
          - profile
          - appearance
          - account
          - deletion
          - other
          type: string
        title:
          type: string
        body:
          type: string
      required:
      - body
      - id
      - language
      - title
      - topic
    Hotel:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        phone:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - address
      - lat
      - lon
      - name
      - phone
    ItineraryDay:
      type: object
      properties:
        dayIndex:
          type: integer
        title:
          type: string
        description:
          type: string
        hotel:
          allOf:
          - $ref: '#/components/schemas/Hotel'
          nullable: true
      required:
      - dayIndex
      - description
      - hotel
      - title
    JournalEntry:
      type: object
      description: The fields of a PUT or DELETE with which the server detects and
        resolves conflicts.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        tripId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        dayIndex:
          type: integer
          maximum: 1000
          minimum: 1
        date:
          type: string
          format: date
          readOnly: true
        text:
          type: string
          maxLength: 5000
        photos:
          type: array
          items:
            $ref: '#/components/schemas/JournalPhoto'
        conflictCopies:
          type: array
          items:
            $ref: '#/components/schemas/ConflictCopy'
          readOnly: true
      required:
      - conflictCopies
      - customerId
      - date
      - dayIndex
      - id
      - photos
      - text
      - tripId
      - updatedAt
    JournalEntryRequest:
      type: object
      description: The fields of a PUT or DELETE with which the server detects and
        resolves conflicts.
      properties:
        tripId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        baseUpdatedAt:
          type: string
          format: date-time
          writeOnly: true
          nullable: true
        installationId:
          type: string
          format: uuid
          writeOnly: true
        resolvedConflictIds:
          type: array
          items:
            type: string
            format: uuid
          writeOnly: true
        dayIndex:
          type: integer
          maximum: 1000
          minimum: 1
        text:
          type: string
          maxLength: 5000
        photos:
          type: array
          items:
            $ref: '#/components/schemas/JournalPhotoRequest'
      required:
      - dayIndex
      - photos
      - text
      - tripId
      - updatedAt
    JournalPhoto:
      type: object
      properties:
        key:
          type: string
          format: uuid
        width:
          type: integer
          maximum: 100000
          minimum: 1
        height:
          type: integer
          maximum: 100000
          minimum: 1
      required:
      - height
      - key
      - width
    JournalPhotoRequest:
      type: object
      properties:
        key:
          type: string
          format: uuid
        width:
          type: integer
          maximum: 100000
          minimum: 1
        height:
          type: integer
          maximum: 100000
          minimum: 1
      required:
      - height
      - key
      - width
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MeetingPoint:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          readOnly: true
        name:
          type: string
        note:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        time:
          type: string
          format: date-time
        timezone:
          type: string
      required:
      - id
      - lat
      - lon
      - name
      - note
      - time
      - timezone
      - tripId
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        body:
          type: string
        sentAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - id
      - readAt
      - sentAt
      - title
      - tripId
    Offer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        summary:
          type: string
        body:
          type: string
        images:
          type: array
          items:
            type: string
            format: uri
        priceText:
          type: string
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
        isRequested:
          type: boolean
      required:
      - body
      - endDate
      - id
      - images
      - isRequested
      - priceText
      - startDate
      - summary
      - title
      - validFrom
      - validTo
    Operator:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
        email:
          type: string
        privacyPolicyUrl:
          type: string
        legalNoticeUrl:
          type: string
      required:
      - email
      - legalNoticeUrl
      - name
      - phone
      - privacyPolicyUrl
    Participant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        tripId:
          type: string
          format: uuid
        name:
          type: string
        seat:
          type: string
          nullable: true
        isBooker:
          type: boolean
      required:
      - id
      - isBooker
      - name
      - seat
      - tripId
    PhotoUpload:
      type: object
      properties:
        key:
          type: string
          format: uuid
        width:
          type: integer
          readOnly: true
        height:
          type: integer
          readOnly: true
      required:
      - height
      - width
    PhotoUploadRequest:
      type: object
      properties:
        key:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
    Place:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        locality:
          type: string
        category:
          enum:
          - sight
          - food
          - hotel
          - shop
          - health
          - transport
          - street
          - town
          - other
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - category
      - id
      - lat
      - locality
      - lon
      - name
    Poi:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        tripId:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 500
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - customerId
      - id
      - lat
      - lon
      - name
      - tripId
      - updatedAt
    PoiRequest:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
        name:
          type: string
          minLength: 1
          maxLength: 60
        note:
          type: string
          default: ''
          maxLength: 500
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
      - name
      - tripId
      - updatedAt
    Profile:
      type: object
      properties:
        accountId:
          type: string
          format: uuid
        email:
          type: string
        deletionRequestedAt:
          type: string
          format: date-time
          nullable: true
        customer:
          allOf:
          - $ref: '#/components/schemas/Customer'
          nullable: true
      required:
      - accountId
      - customer
      - deletionRequestedAt
      - email
    ProfileChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        customerId:
          type: string
          format: uuid
          readOnly: true
        fields:
          $ref: '#/components/schemas/ProfileFields'
        status:
          enum:
          - pending
          - applied
          - rejected
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - customerId
      - fields
      - id
      - status
    ProfileChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fields:
          $ref: '#/components/schemas/ProfileFieldsRequest'
      required:
      - fields
      - id
    ProfileFields:
      type: object
      description: Any subset of the editable fields, with the rules of the Customer
        model.
      properties:
        firstName:
          type: string
          maxLength: 100
        lastName:
          type: string
          maxLength: 100
        birthDate:
          type: string
          format: date
          title: Date of birth
        street:
          type: string
          maxLength: 200
        postalCode:
          type: string
          maxLength: 20
        city:
          type: string
          maxLength: 100
        country:
          type: string
          maxLength: 60
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[ ()/.-]*([0-9][ ()/.-]*){5,}$
            maxLength: 40
          - type: string
            maxLength: 0
        email:
          title: E-mail
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
    ProfileFieldsRequest:
      type: object
      description: Any subset of the editable fields, with the rules of the Customer
        model.
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 100
        lastName:
          type: string
          minLength: 1
          maxLength: 100
        birthDate:
          type: string
          format: date
          title: Date of birth
        street:
          type: string
          maxLength: 200
        postalCode:
          type: string
          maxLength: 20
        city:
          type: string
          maxLength: 100
        country:
          type: string
          maxLength: 60
        phone:
          oneOf:
          - type: string
            pattern: ^\+?[ ()/.-]*([0-9][ ()/.-]*){5,}$
            maxLength: 40
          - type: string
            maxLength: 0
        email:
          title: E-mail
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
    ReceiptRequest:
      type: object
      properties:
        read:
          type: boolean
          description: False if only the notification was displayed.
      required:
      - read
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh
    RegistrationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Session:
      type: object
      properties:
        accountId:
          type: string
          format: uuid
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - accountId
      - refresh
    Trip:
      type: object
      description: A booking with the fields of its tour.
      properties:
        id:
          type: string
          format: uuid
        bookingNumber:
          type: string
        title:
          type: string
        coverUrl:
          type: string
          format: uri
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        timezone:
          type: string
        destinationTimezone:
          type: string
        departurePoint:
          $ref: '#/components/schemas/DeparturePoint'
        departureTime:
          type: string
          format: date-time
        emergencyPhone:
          type: string
        status:
          enum:
          - booked
          - ongoing
          - completed
          - cancelled
          type: string
        canVerifyBooker:
          type: boolean
          readOnly: true
          description: A date of birth can bind the trip's customer record.
        participants:
          type: array
          items:
            $ref: '#/components/schemas/Participant'
        documents:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        meetingPoints:
          type: array
          items:
            $ref: '#/components/schemas/MeetingPoint'
          readOnly: true
        itinerary:
          type: array
          items:
            $ref: '#/components/schemas/ItineraryDay'
        vehicle:
          allOf:
          - $ref: '#/components/schemas/Vehicle'
          nullable: true
        guide:
          allOf:
          - $ref: '#/components/schemas/Guide'
          nullable: true
      required:
      - bookingNumber
      - canVerifyBooker
      - coverUrl
      - departurePoint
      - departureTime
      - destinationTimezone
      - documents
      - emergencyPhone
      - endDate
      - guide
      - id
      - itinerary
      - meetingPoints
      - participants
      - startDate
      - status
      - timezone
      - title
      - vehicle
    Vehicle:
      type: object
      properties:
        description:
          type: string
        numberPlate:
          type: string
      required:
      - description
      - numberPlate
    VerificationRequest:
      type: object
      properties:
        tripId:
          type: string
          format: uuid
        birthDate:
          type: string
          format: date
      required:
      - birthDate
      - tripId
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
          nullable: true
      required:
      - code
      - message
      - field
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
servers:
- url: /api/v1
