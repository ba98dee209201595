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
      - id
      - meetingPoints
      - participants
      - startDate
      - status
      - timezone
      - title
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
