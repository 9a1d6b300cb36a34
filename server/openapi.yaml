openapi: 3.0.3
info:
  title: Samaan API
  version: 1.0.0
paths:
  /auth/google:
    post:
      operationId: createSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/session:
    delete:
      operationId: deleteSession
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households:
    post:
      operationId: createHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/current:
    get:
      operationId: getCurrentHousehold
      tags:
      - households
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /households/join:
    post:
      operationId: joinHousehold
      tags:
      - households
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinHouseholdRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    CreateHouseholdRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        isMoneyShared:
          type: boolean
          default: false
      required:
      - name
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    GoogleSignInRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - idToken
    Household:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        inviteCode:
          type: string
        inviteExpiresAt:
          type: string
          format: date-time
        timeZone:
          type: string
        isMoneyShared:
          type: boolean
      required:
      - id
      - inviteCode
      - inviteExpiresAt
      - isMoneyShared
      - name
      - ownerId
      - timeZone
    JoinHouseholdRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - inviteCode
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        avatarUrl:
          type: string
        upiId:
          type: string
      required:
      - avatarUrl
      - email
      - id
      - name
      - upiId
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
