openapi: 3.0.3
info:
  title: Ringwear API
  version: 1.0.0
  description: Sign in with `POST /auth/start` and `POST /auth/verify`, then send
    the access token as a bearer token. Lists are `{results, next_cursor}` and errors
    are `{code, detail, fields}`. A create carries its own `id`, so it can be repeated
    safely.
paths:
  /account:
    get:
      operationId: get_account
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_account
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_account
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/deletion-blockers:
    get:
      operationId: get_deletion_blockers
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionBlockerList'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /account/handle-availability:
    get:
      operationId: get_handle_availability
      parameters:
      - in: query
        name: handle
        schema:
          type: string
          minLength: 1
          pattern: ^[a-z0-9_]{3,20}$
        required: true
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandleAvailability'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refresh_tokens
      description: Base of the few views that need no token.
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
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: sign_out
      description: Revoke the session to which the refresh token belongs.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/start:
    post:
      operationId: start_sign_in
      description: Mail a six-digit code. Known and unknown addresses get the same
        response.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInStartRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verify_sign_in
      description: Exchange the code for tokens. The first sign-in of an address creates
        its account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInVerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks:
    get:
      operationId: list_blocked_users
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/link:
    post:
      operationId: complete_catalog_link
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkCompletionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogLink'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_catalog_link
      description: Forget the caller's Discogs token. Imported records stay.
      tags:
      - catalog
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/link/start:
    post:
      operationId: start_catalog_link
      description: |-
        Return the consent page to open in a browser.

        The browser ends at return_url, with `attempt_id` and `verifier` or with `declined=true`.
      tags:
      - catalog
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkStartRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkConsent'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catalog/search:
    get:
      operationId: search_catalog
      description: Search Discogs for vinyl releases, by text or by barcode.
      parameters:
      - in: query
        name: barcode
        schema:
          type: string
          minLength: 1
          maxLength: 40
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[1-9][0-9]{0,2}$
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: Give q or barcode.
      tags:
      - catalog
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReleasePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chat:
    get:
      operationId: open_chat_socket
      description: Open the chat WebSocket. A request that is not an upgrade gets
        426.
      tags:
      - chat
      security:
      - jwtAuth: []
      responses:
        '101':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatProtocol'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /collection/export:
    get:
      operationId: export_collection
      description: Return the caller's records and their values as a file that POST
        /imports restores.
      tags:
      - collection
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /collection/value:
    get:
      operationId: get_collection_value
      tags:
      - collection
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollectionValue'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /collection/value/history:
    get:
      operationId: get_value_history
      tags:
      - collection
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValueHistory'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /collection/value/movers:
    get:
      operationId: get_movers
      description: Return the caller's records whose price rose and fell most after
        the date since.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date
      tags:
      - collection
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Movers'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /comments/{comment_id}:
    delete:
      operationId: delete_comment
      parameters:
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{conversation_id}/changes:
    get:
      operationId: list_message_changes
      description: List the messages that were sent or removed after a number, oldest
        change first.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        required: true
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatChanges'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{conversation_id}/messages:
    get:
      operationId: list_messages
      description: List the messages of a room or thread, newest first.
      parameters:
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - conversations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatHistoryPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /discover:
    get:
      operationId: get_suggestions
      description: Return the pressings, collectors and rooms that match the caller's
        taste, best first.
      tags:
      - discover
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestions'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gear:
    get:
      operationId: list_gear
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - gear
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GearPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_gear
      tags:
      - gear
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GearCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gear'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gear/{gear_id}:
    get:
      operationId: get_gear
      parameters:
      - in: path
        name: gear_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gear
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gear'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_gear
      parameters:
      - in: path
        name: gear_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gear
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGearUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gear'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_gear
      parameters:
      - in: path
        name: gear_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gear
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: get_health
      description: Succeed when PostgreSQL and Redis answer.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    get:
      operationId: list_imports
      description: List the caller's imports. Only the latest is kept, so there is
        at most one.
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJobPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: start_import
      description: |-
        Import an uploaded CSV file of up to 20 MB and 100,000 rows, or the linked collection.

        An unfinished import of the linked Discogs collection is continued instead of restarted.
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportStartRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{job_id}:
    get:
      operationId: get_import
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{job_id}/cancel:
    post:
      operationId: cancel_import
      description: Stop the import. The records that it has added stay.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{job_id}/resume:
    post:
      operationId: resume_import
      description: Continue a paused import after its last_page.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{job_id}/skipped-items:
    get:
      operationId: list_skipped_items
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: reason
        schema:
          enum:
          - extra_copy
          - not_vinyl
          - removed_earlier
          - already_owned
          - invalid_row
          type: string
          minLength: 1
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SkippedItemPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{job_id}/skipped-items/add:
    post:
      operationId: add_skipped_items
      description: Add skipped items to the collection, each with its own grades and
        notes.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SkippedItemSelectionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportJob'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings:
    get:
      operationId: list_listings
      description: List the active listings. Both price orders put trade-only listings
        last.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: genre
        schema:
          type: array
          items:
            type: string
            enum:
            - Blues
            - Brass & Military
            - Children's
            - Classical
            - Electronic
            - Folk, World, & Country
            - Funk / Soul
            - Hip Hop
            - Jazz
            - Latin
            - Non-Music
            - Pop
            - Reggae
            - Rock
            - Stage & Screen
        explode: true
        style: form
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - both
          - sale
          - trade
        description: |+
          A listing of kind both matches every value.

      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: max_price
        schema:
          type: number
      - in: query
        name: min_grade
        schema:
          type: string
          enum:
          - F
          - G
          - G+
          - M
          - NM
          - P
          - VG
          - VG+
        description: |+
          The worst media_grade to include.

      - in: query
        name: min_price
        schema:
          type: number
      - in: query
        name: q
        schema:
          type: string
        description: Beginnings of words in the artist, title, label, catno or variant.
      - in: query
        name: release_id
        schema:
          type: number
      - in: query
        name: seller
        schema:
          type: string
        description: A handle.
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - lowest_price
          - highest_price
          type: string
          default: newest
          minLength: 1
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_listing
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{listing_id}:
    get:
      operationId: get_listing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_listing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedListingTermsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: withdraw_listing
      parameters:
      - in: path
        name: listing_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/mine:
    get:
      operationId: list_own_listings
      description: List the caller's listings, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: record_id
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          type: array
          items:
            type: string
            enum:
            - active
            - reserved
            - sold
            - withdrawn
        explode: true
        style: form
      tags:
      - listings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: create_media
      description: Store a JPEG, PNG or WebP photo of up to 15 MB and 50 megapixels.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/files/{file_name}:
    get:
      operationId: get_media_file
      description: Base of the few views that need no token.
      parameters:
      - in: path
        name: file_name
        schema:
          type: string
          pattern: ^[0-9a-z-]{32,42}\.jpg$
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{message_id}:
    delete:
      operationId: delete_message
      description: Remove one of the caller's own messages.
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/actions:
    get:
      operationId: list_moderation_actions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationActionPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/cases:
    get:
      operationId: list_report_cases
      description: The report queue, oldest first, without the cases about the caller.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCasePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/cases/{case_id}/decision:
    post:
      operationId: decide_report_case
      description: Close every open report of a target. A case that is already decided
        is not found.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CaseDecisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/disputes:
    get:
      operationId: list_open_disputes
      description: List the unsettled disputes, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenDisputePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/disputes/{dispute_id}/settle:
    post:
      operationId: settle_dispute
      parameters:
      - in: path
        name: dispute_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettlementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dispute'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/payouts:
    get:
      operationId: list_due_payouts
      description: List the payouts without a transfer, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DuePayoutPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/payouts/{payout_id}/transfer:
    post:
      operationId: record_payout_transfer
      parameters:
      - in: path
        name: payout_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutTransferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/prompts:
    get:
      operationId: list_calendar_prompts
      description: One prompt per day, starting at date. next_cursor is the date of
        the next page.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarPromptPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/prompts/{date}:
    get:
      operationId: get_calendar_prompt
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarPrompt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: set_calendar_prompt
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PromptTextRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: clear_calendar_prompt
      description: Return date to the rotation.
      parameters:
      - in: path
        name: date
        schema:
          type: string
          format: date
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/rooms:
    post:
      operationId: create_room
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoomCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/suspensions:
    get:
      operationId: list_suspensions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuspendedUserPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /moderation/suspensions/{user_id}:
    delete:
      operationId: lift_suspension
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: list_notifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: mark_notifications_read
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationReadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/settings:
    get:
      operationId: get_notification_settings
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_notification_settings
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/unread-count:
    get:
      operationId: count_unread_notifications
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationCount'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders:
    get:
      operationId: list_orders
      description: 'List the caller''s purchases and sales: needing action, in progress,
        then closed.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_order
      description: Reserve a listing for 30 minutes.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}:
    get:
      operationId: get_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/cancel:
    post:
      operationId: cancel_order
      description: Cancel as the buyer before paying, or as the seller before shipping.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/dispute:
    post:
      operationId: dispute_order
      description: Stop the deadlines of a shipped or delivered order until a moderator
        settles it.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/payment:
    post:
      operationId: start_order_payment
      description: Return the provider's page. A repeat returns the same one unless
        that payment failed.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckoutRequestRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/payment/refresh:
    post:
      operationId: refresh_order_payment
      description: Ask the provider for the payment's status now, instead of at the
        next periodic check.
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/receive:
    post:
      operationId: confirm_order_received
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{order_id}/ship:
    post:
      operationId: ship_order
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShipmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/action-count:
    get:
      operationId: get_order_action_count
      description: Count the orders that the caller has to pay or ship.
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActionCount'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/latest-address:
    get:
      operationId: get_latest_address
      description: Return the address of the caller's latest purchase, to prefill
        a form.
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LatestAddress'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payments/availability:
    get:
      operationId: get_payment_availability
      description: Tell whether this deployment has a payment provider.
      tags:
      - payments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentAvailability'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts:
    get:
      operationId: list_payouts
      description: List the caller's earnings, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/totals:
    get:
      operationId: list_payout_totals
      description: Sum the caller's earnings, one row per currency.
      tags:
      - payouts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PayoutTotal'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts:
    get:
      operationId: list_posts
      description: List the caller's feed, one author's posts or a prompt's answers,
        newest first.
      parameters:
      - in: query
        name: author
        schema:
          type: string
          minLength: 1
          maxLength: 20
        description: A handle.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: prompt_id
        schema:
          type: string
          format: uuid
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_post
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{post_id}:
    get:
      operationId: get_post
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_post
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{post_id}/comments:
    get:
      operationId: list_comments
      description: List a post's comments, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_comment
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /posts/{post_id}/like:
    put:
      operationId: like_post
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostLike'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unlike_post
      parameters:
      - in: path
        name: post_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostLike'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /prompts/{prompt_id}:
    get:
      operationId: get_prompt
      parameters:
      - in: path
        name: prompt_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - prompts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prompt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /prompts/daily:
    get:
      operationId: get_daily_prompt
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The phone's calendar day.
        required: true
      tags:
      - prompts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prompt'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ratings:
    get:
      operationId: list_ratings
      description: List the ratings that a user has received, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: handle
        schema:
          type: string
          minLength: 1
          maxLength: 20
        description: The user who received the ratings.
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - ratings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatingPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_rating
      description: Rate the other party of a completed or settled order or trade,
        once.
      tags:
      - ratings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RatingCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rating'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records:
    get:
      operationId: list_records
      description: List the caller's records, most recently added first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - records
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_record
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_records
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecordBulkUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordBulkResult'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{record_id}:
    get:
      operationId: get_record
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: update_record
      description: Apply each given field whose last edit is not later than edited_at.
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecordUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: delete_record
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{record_id}/photos:
    post:
      operationId: add_record_photo
      parameters:
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordPhotoRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Record'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/{record_id}/photos/{media_id}:
    delete:
      operationId: remove_record_photo
      parameters:
      - in: path
        name: media_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - records
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /records/bulk-delete:
    post:
      operationId: delete_records
      tags:
      - records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordIdsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecordBulkResult'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /releases/{release_id}:
    get:
      operationId: get_release
      description: Return a release that a search or an import has stored, even while
        Discogs is down.
      parameters:
      - in: path
        name: release_id
        schema:
          type: integer
        required: true
      tags:
      - releases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Release'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    post:
      operationId: create_report
      description: Report content to the moderators. A repeat returns the caller's
        earlier report.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rooms:
    get:
      operationId: list_rooms
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: is_member
        schema:
          type: boolean
          default: false
        description: Only the caller's rooms.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rooms/{room_id}:
    get:
      operationId: get_room
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rooms/{room_id}/members:
    get:
      operationId: list_room_members
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: is_here
        schema:
          type: boolean
          default: false
        description: Only those in the room now.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomMemberPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rooms/{room_id}/membership:
    put:
      operationId: join_room
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: leave_room
      parameters:
      - in: path
        name: room_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: search_everything
      description: Return the best matches among the stored releases, the collectors
        and the rooms.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - search
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spins:
    get:
      operationId: list_spins
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - spins
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpinPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: create_spin
      tags:
      - spins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpinCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Spin'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spins/{spin_id}:
    delete:
      operationId: delete_spin
      parameters:
      - in: path
        name: spin_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - spins
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: get_changes
      description: Return the caller's records, gear and spins that changed after
        cursor.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads:
    get:
      operationId: list_threads
      description: List the caller's threads that have had a message, latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - threads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: open_thread
      description: Return the one thread of this listing and counterparty, creating
        it on first use.
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadOpenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{thread_id}:
    get:
      operationId: get_thread
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/{thread_id}/read:
    post:
      operationId: mark_thread_read
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThreadReadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads/unread-count:
    get:
      operationId: count_unread_messages
      tags:
      - threads
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessageCount'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades:
    get:
      operationId: list_trades
      description: 'List the caller''s trades: needing action, in progress, then closed.'
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TradePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: propose_trade
      description: Propose a trade to the seller of a listing. Nothing is reserved
        until it is accepted.
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TradeCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}:
    get:
      operationId: get_trade
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/accept:
    post:
      operationId: accept_trade
      description: Accept terms that the other party wrote, and reserve every record
        in them.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TradeVersionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/address:
    put:
      operationId: set_trade_address
      description: Give the address at which the caller receives. It is fixed once
        the other has shipped.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddressRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/cancel:
    post:
      operationId: cancel_trade
      description: Cancel an accepted trade before either party has shipped.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/counter:
    post:
      operationId: counter_trade
      description: Replace terms that the other party wrote.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TradeCounterRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/decline:
    post:
      operationId: decline_trade
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/dispute:
    post:
      operationId: dispute_trade
      description: Hand a trade in which at least one party has shipped to a moderator.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/payment:
    post:
      operationId: start_trade_payment
      description: Return the provider's page on which the named payer pays the top-up.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckoutRequestRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/payment/refresh:
    post:
      operationId: refresh_trade_payment
      description: Ask the provider for the top-up's status now, instead of at the
        next periodic check.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/receive:
    post:
      operationId: confirm_trade_received
      description: Confirm receipt of the other party's parcel. The records swap when
        both have.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/ship:
    post:
      operationId: ship_trade
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShipmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/{trade_id}/withdraw:
    post:
      operationId: withdraw_trade
      description: End the negotiation as the author of the current terms.
      parameters:
      - in: path
        name: trade_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Trade'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/action-count:
    get:
      operationId: get_trade_action_count
      description: Count the trades that wait for the caller.
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActionCount'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trades/candidates:
    get:
      operationId: list_trade_candidates
      description: List the records of a user that the caller may put in the terms
        of a trade.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: owner_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: record_ids
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        description: Returns only these records.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: trade_id
        schema:
          type: string
          format: uuid
        description: Adds the records that this trade has disclosed.
      tags:
      - trades
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TradeRecordPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}:
    get:
      operationId: get_profile
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}/block:
    put:
      operationId: block_user
      description: Hide both users from each other and remove the follows between
        them.
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unblock_user
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}/follow:
    put:
      operationId: follow_user
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unfollow_user
      parameters:
      - in: path
        name: handle
        schema:
          type: string
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}/followers:
    get:
      operationId: list_followers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}/following:
    get:
      operationId: list_following
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{handle}/records:
    get:
      operationId: list_public_records
      description: List a public collection, most recently added first. A private
        one is a 404.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: path
        name: handle
        schema:
          type: string
        required: true
      - in: query
        name: in_common
        schema:
          type: boolean
          default: false
        description: Only albums of which the caller owns a pressing.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicRecordPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /valuations:
    get:
      operationId: list_valuations
      description: List the valuations of the caller's releases. A release not yet
        priced has none.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: updated_since
        schema:
          type: string
          format: date-time
      tags:
      - valuations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ValuationPage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /valuations/{release_id}/changes:
    get:
      operationId: list_price_changes
      description: List the days on which a release's prices changed, latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 500
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 20
      - in: path
        name: release_id
        schema:
          type: integer
        required: true
      tags:
      - valuations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceChangePage'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /valuations/{release_id}/refresh:
    post:
      operationId: price_release
      description: Return a release's valuation. Discogs is asked unless it was in
        the last 6 hours.
      parameters:
      - in: path
        name: release_id
        schema:
          type: integer
        required: true
      tags:
      - valuations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReleaseValuation'
          description: ''
        default:
          description: An error.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        handle:
          type: string
          nullable: true
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        bio:
          type: string
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        role:
          $ref: '#/components/schemas/Role'
        collection_public:
          type: boolean
        setup_completed:
          type: boolean
        suspended:
          type: boolean
        created_at:
          type: string
          format: date-time
        streak_days:
          type: integer
          description: 0 after a whole day without a spin.
        last_spin_date:
          type: string
          format: date
          nullable: true
        catalog_linked:
          type: boolean
        catalog_username:
          type: string
          nullable: true
        catalog_needs_reconnect:
          type: boolean
        catalog_available:
          type: boolean
          description: Whether search and linking work.
        estimates_available:
          type: boolean
          description: Whether Discogs prices are fetched.
        currency:
          type: string
      required:
      - avatar_url
      - bio
      - catalog_available
      - catalog_linked
      - catalog_needs_reconnect
      - catalog_username
      - collection_public
      - created_at
      - currency
      - email
      - estimates_available
      - genres
      - handle
      - id
      - last_spin_date
      - role
      - setup_completed
      - streak_days
      - suspended
    ActionCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    Address:
      type: object
      description: A postal address. Many countries have no region or postal code,
        so both may be blank.
      properties:
        name:
          type: string
          maxLength: 100
        line1:
          type: string
          maxLength: 200
        line2:
          type: string
          default: ''
          maxLength: 200
        city:
          type: string
          maxLength: 100
        region:
          type: string
          default: ''
          maxLength: 100
        postal_code:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
          pattern: ^[A-Z]{2}$
        phone:
          type: string
          default: ''
          maxLength: 30
      required:
      - city
      - country
      - line1
      - name
    AddressRequest:
      type: object
      description: A postal address. Many countries have no region or postal code,
        so both may be blank.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        line1:
          type: string
          minLength: 1
          maxLength: 200
        line2:
          type: string
          default: ''
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 100
        region:
          type: string
          default: ''
          maxLength: 100
        postal_code:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
          minLength: 1
          pattern: ^[A-Z]{2}$
        phone:
          type: string
          default: ''
          maxLength: 30
      required:
      - city
      - country
      - line1
      - name
    AuthenticateEvent:
      type: object
      properties:
        type:
          type: string
        token:
          type: string
          description: An access token. This must be the first frame.
      required:
      - token
      - type
    BlockPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
      required:
      - next_cursor
      - results
    CalendarPrompt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        text:
          type: string
        is_custom:
          type: boolean
          description: Whether a moderator set text.
        rotation_text:
          type: string
          readOnly: true
        answer_count:
          type: integer
      required:
      - answer_count
      - date
      - id
      - is_custom
      - rotation_text
      - text
    CalendarPromptPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/CalendarPrompt'
      required:
      - next_cursor
      - results
    CaseDecisionRequest:
      type: object
      properties:
        decision:
          $ref: '#/components/schemas/ReportDecision'
      required:
      - decision
    CaseReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reporter:
          $ref: '#/components/schemas/UserSummary'
        category:
          $ref: '#/components/schemas/ReportCategory'
        reason:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - category
      - created_at
      - id
      - reason
      - reporter
    CatalogLink:
      type: object
      properties:
        username:
          type: string
      required:
      - username
    ChatChanges:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        last_number:
          type: integer
          description: The `after` of the next request.
        has_more:
          type: boolean
      required:
      - has_more
      - last_number
      - results
    ChatClientEvent:
      oneOf:
      - $ref: '#/components/schemas/AuthenticateEvent'
      - $ref: '#/components/schemas/JoinEvent'
      - $ref: '#/components/schemas/LeaveEvent'
      - $ref: '#/components/schemas/SendEvent'
      discriminator:
        propertyName: type
        mapping:
          authenticate: '#/components/schemas/AuthenticateEvent'
          join: '#/components/schemas/JoinEvent'
          leave: '#/components/schemas/LeaveEvent'
          message: '#/components/schemas/SendEvent'
    ChatHistoryPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        last_number:
          type: integer
          description: The newest page is complete up to this.
      required:
      - last_number
      - next_cursor
      - results
    ChatMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        number:
          type: integer
          description: The message's position in its conversation.
        version:
          type: integer
          description: '`number`, or the number of its removal.'
        author:
          $ref: '#/components/schemas/UserSummary'
        text:
          type: string
        is_removed:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - author
      - conversation_id
      - created_at
      - id
      - is_removed
      - number
      - text
      - version
    ChatProtocol:
      type: object
      description: The frames that each side may send.
      properties:
        client_event:
          $ref: '#/components/schemas/ChatClientEvent'
        server_event:
          $ref: '#/components/schemas/ChatServerEvent'
      required:
      - client_event
      - server_event
    ChatServerEvent:
      oneOf:
      - $ref: '#/components/schemas/JoinedEvent'
      - $ref: '#/components/schemas/MessageEvent'
      - $ref: '#/components/schemas/PresenceEvent'
      - $ref: '#/components/schemas/HeartbeatEvent'
      - $ref: '#/components/schemas/RefusalEvent'
      discriminator:
        propertyName: type
        mapping:
          joined: '#/components/schemas/JoinedEvent'
          message: '#/components/schemas/MessageEvent'
          presence: '#/components/schemas/PresenceEvent'
          heartbeat: '#/components/schemas/HeartbeatEvent'
          error: '#/components/schemas/RefusalEvent'
    Checkout:
      type: object
      properties:
        checkout_url:
          type: string
          description: The provider's hosted page.
      required:
      - checkout_url
    CheckoutRequestRequest:
      type: object
      properties:
        return_url:
          type: string
          minLength: 1
          description: A deep link of the app, without a fragment.
          maxLength: 500
          pattern: ^[!"$-~]+$
      required:
      - return_url
    CollectionValue:
      type: object
      properties:
        total_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        record_count:
          type: integer
        valued_record_count:
          type: integer
      required:
      - record_count
      - total_value
      - valued_record_count
    CollectorResult:
      type: object
      description: What any list shows of a user.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        genres:
          type: array
          items:
            type: string
        is_following:
          type: boolean
      required:
      - avatar_url
      - genres
      - handle
      - id
      - is_following
    CollectorSuggestion:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        reason:
          $ref: '#/components/schemas/SuggestionReason'
      required:
      - reason
      - user
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 500
        post_id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        created_at:
          type: string
          format: date-time
      required:
      - author
      - created_at
      - id
      - post_id
      - text
    CommentCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - id
      - text
    CommentPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
      required:
      - next_cursor
      - results
    CsvUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated upload idempotent.
        file:
          type: string
          format: binary
      required:
      - file
    DealGroup:
      enum:
      - needs_action
      - in_progress
      - closed
      type: string
    DeletionBlocker:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/DeletionBlockerKind'
        subject_kind:
          $ref: '#/components/schemas/PaymentSubject'
        subject_id:
          type: string
          format: uuid
          description: The order or trade.
        title:
          type: string
      required:
      - kind
      - subject_id
      - subject_kind
      - title
    DeletionBlockerKind:
      enum:
      - open_order
      - accepted_trade
      - due_payout
      - pending_refund
      type: string
    DeletionBlockerList:
      type: object
      properties:
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/DeletionBlocker'
      required:
      - blockers
    Dispute:
      type: object
      properties:
        id:
          type: string
          format: uuid
        opener:
          $ref: '#/components/schemas/UserSummary'
        reason:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        created_at:
          type: string
          format: date-time
        outcome:
          allOf:
          - $ref: '#/components/schemas/DisputeOutcome'
          nullable: true
        settlement_note:
          type: string
        settled_at:
          type: string
          format: date-time
          nullable: true
      required:
      - created_at
      - id
      - opener
      - outcome
      - photos
      - reason
      - settled_at
      - settlement_note
    DisputeCreateRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
      required:
      - reason
    DisputeOutcome:
      enum:
      - refunded
      - completed
      type: string
    DisputedOrder:
      type: object
      description: What a moderator sees of an order. It has no address.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        buyer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        seller:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          $ref: '#/components/schemas/MediaGrade'
        sleeve_grade:
          $ref: '#/components/schemas/SleeveGrade'
        condition_notes:
          type: string
        item_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        shipping:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        seller_payout:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        tracking:
          type: string
        shipped_at:
          type: string
          format: date-time
      required:
      - artist
      - buyer
      - condition_notes
      - created_at
      - currency
      - fee
      - id
      - item_price
      - listing_id
      - media_grade
      - photos
      - release_id
      - seller
      - seller_payout
      - shipped_at
      - shipping
      - sleeve_grade
      - thumbnail_url
      - title
      - total
      - tracking
    DuePayout:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject_kind:
          $ref: '#/components/schemas/PaymentSubject'
        subject_id:
          type: string
          format: uuid
        description:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        paid_at:
          type: string
          format: date-time
          nullable: true
        transfer_reference:
          type: string
        recipient:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        recipient_email:
          type: string
          nullable: true
          description: For arranging the transfer.
      required:
      - amount
      - created_at
      - currency
      - description
      - fee
      - id
      - paid_at
      - recipient
      - recipient_email
      - subject_id
      - subject_kind
      - transfer_reference
    DuePayoutPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/DuePayout'
      required:
      - next_cursor
      - results
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
      - fields
    FollowEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/ProfileUser'
        is_following:
          type: boolean
          description: Whether the caller follows user.
      required:
      - id
      - is_following
      - user
    FollowPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FollowEntry'
      required:
      - next_cursor
      - results
    Gear:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deleted:
          type: boolean
        type:
          $ref: '#/components/schemas/GearType'
        brand:
          type: string
        model:
          type: string
        notes:
          type: string
        photo:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - brand
      - created_at
      - deleted
      - id
      - model
      - notes
      - photo
      - type
    GearCreateRequest:
      type: object
      properties:
        edited_at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/GearType'
        brand:
          type: string
          minLength: 1
          maxLength: 100
        model:
          type: string
          maxLength: 100
        notes:
          type: string
          maxLength: 5000
        photo_id:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - brand
      - id
      - type
    GearPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Gear'
      required:
      - next_cursor
      - results
    GearType:
      enum:
      - turntable
      - cartridge
      - amp
      - speakers
      - other
      type: string
    Genre:
      enum:
      - Blues
      - Brass & Military
      - Children's
      - Classical
      - Electronic
      - Folk, World, & Country
      - Funk / Soul
      - Hip Hop
      - Jazz
      - Latin
      - Non-Music
      - Pop
      - Reggae
      - Rock
      - Stage & Screen
      type: string
    HandleAvailability:
      type: object
      properties:
        available:
          type: boolean
      required:
      - available
    HeartbeatEvent:
      type: object
      properties:
        type:
          type: string
      required:
      - type
    ImportCover:
      type: object
      properties:
        artist:
          type: string
        title:
          type: string
        thumbnail_url:
          type: string
          nullable: true
      required:
      - artist
      - thumbnail_url
      - title
    ImportJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        source:
          $ref: '#/components/schemas/ImportSource'
        source_name:
          type: string
          description: The Discogs username or the file's name.
        state:
          $ref: '#/components/schemas/ImportState'
        pause_reason:
          allOf:
          - $ref: '#/components/schemas/PauseReason'
          nullable: true
        is_waiting:
          type: boolean
          description: Whether it waits for Discogs' rate limit.
        total:
          type: integer
          nullable: true
          description: Null until the first page.
        done:
          type: integer
        last_page:
          type: integer
        added_count:
          type: integer
        skipped_counts:
          type: array
          items:
            $ref: '#/components/schemas/SkippedCount'
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/ImportWarning'
        covers:
          type: array
          items:
            $ref: '#/components/schemas/ImportCover'
          description: Up to 15, in step with the progress.
        created_at:
          type: string
          format: date-time
        finished_at:
          type: string
          format: date-time
          nullable: true
      required:
      - added_count
      - covers
      - created_at
      - done
      - finished_at
      - id
      - is_waiting
      - last_page
      - pause_reason
      - skipped_counts
      - source
      - source_name
      - state
      - total
      - warnings
    ImportJobPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ImportJob'
      required:
      - next_cursor
      - results
    ImportSource:
      enum:
      - discogs
      - csv
      type: string
    ImportStartRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    ImportState:
      enum:
      - running
      - paused
      - failed
      - cancelled
      - done
      type: string
    ImportWarning:
      type: object
      description: Rows that were usable although one of their cells was not.
      properties:
        cause:
          type: string
        count:
          type: integer
        first_row_number:
          type: integer
          nullable: true
      required:
      - cause
      - count
      - first_row_number
    JoinEvent:
      type: object
      properties:
        type:
          type: string
        conversation_id:
          type: string
          format: uuid
      required:
      - conversation_id
      - type
    JoinedEvent:
      type: object
      properties:
        type:
          type: string
        conversation_id:
          type: string
          format: uuid
        here_count:
          type: integer
        last_number:
          type: integer
          description: Later numbers arrive as `message` events.
      required:
      - conversation_id
      - here_count
      - last_number
      - type
    LatestAddress:
      type: object
      properties:
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
      required:
      - address
    LeaveEvent:
      type: object
      properties:
        type:
          type: string
        conversation_id:
          type: string
          format: uuid
      required:
      - conversation_id
      - type
    LinkCompletionRequest:
      type: object
      properties:
        attempt_id:
          type: string
          format: uuid
        verifier:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - attempt_id
      - verifier
    LinkConsent:
      type: object
      properties:
        authorize_url:
          type: string
      required:
      - authorize_url
    LinkStartRequest:
      type: object
      properties:
        return_url:
          type: string
          minLength: 1
          description: A deep link of the app, without a fragment.
          maxLength: 500
          pattern: ^[!"$-~]+$
      required:
      - return_url
    Listing:
      type: object
      description: What a list shows of a listing. The grades are null only on a withdrawn
        listing.
      properties:
        id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/RatedUser'
        kind:
          $ref: '#/components/schemas/ListingKind'
        state:
          $ref: '#/components/schemas/ListingState'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        shipping_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        country:
          type: string
        created_at:
          type: string
          format: date-time
        record_id:
          type: string
          format: uuid
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        revision:
          type: string
          description: Changes whenever a term of the listing does.
        is_own:
          type: boolean
          readOnly: true
        order_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The listing's open order, if the caller is a party to it.
        trade_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: The caller's open proposal or accepted trade for the listing.
        condition_notes:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        label:
          type: string
        catno:
          type: string
        year:
          type: integer
          nullable: true
        pressing_country:
          type: string
        format:
          type: string
        variant:
          type: string
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        valuation:
          allOf:
          - $ref: '#/components/schemas/ReleaseValuation'
          nullable: true
      required:
      - artist
      - catno
      - condition_notes
      - country
      - cover_url
      - created_at
      - currency
      - format
      - genres
      - id
      - is_own
      - kind
      - label
      - media_grade
      - order_id
      - photos
      - pressing_country
      - price
      - record_id
      - release_id
      - revision
      - seller
      - shipping_price
      - sleeve_grade
      - state
      - thumbnail_url
      - title
      - trade_id
      - valuation
      - variant
      - year
    ListingCreateRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ListingKind'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
          description: Required unless kind is trade.
        shipping_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        country:
          type: string
          minLength: 1
          pattern: ^[A-Z]{2}$
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 12
          minItems: 2
        condition_notes:
          type: string
          maxLength: 1000
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          description: Regrades the record.
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          description: Regrades the record.
        id:
          type: string
          format: uuid
        record_id:
          type: string
          format: uuid
      required:
      - country
      - id
      - kind
      - photo_ids
      - record_id
      - shipping_price
    ListingKind:
      enum:
      - sale
      - trade
      - both
      type: string
    ListingPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ListingSummary'
      required:
      - next_cursor
      - results
    ListingState:
      enum:
      - active
      - reserved
      - sold
      - withdrawn
      type: string
    ListingSummary:
      type: object
      description: What a list shows of a listing. The grades are null only on a withdrawn
        listing.
      properties:
        id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/RatedUser'
        kind:
          $ref: '#/components/schemas/ListingKind'
        state:
          $ref: '#/components/schemas/ListingState'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        shipping_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        country:
          type: string
        created_at:
          type: string
          format: date-time
        record_id:
          type: string
          format: uuid
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
      required:
      - artist
      - country
      - cover_url
      - created_at
      - currency
      - id
      - kind
      - media_grade
      - price
      - record_id
      - release_id
      - seller
      - shipping_price
      - sleeve_grade
      - state
      - thumbnail_url
      - title
    MarketState:
      enum:
      - none
      - listed
      - reserved
      type: string
    Media:
      type: object
      description: An uploaded photo.
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnail_url:
          type: string
          format: uri
      required:
      - id
      - thumbnail_url
      - url
    MediaGrade:
      enum:
      - M
      - NM
      - VG+
      - VG
      - G+
      - G
      - F
      - P
      type: string
    MediaUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    MessageEvent:
      type: object
      properties:
        type:
          type: string
        message:
          $ref: '#/components/schemas/ChatMessage'
      required:
      - message
      - type
    ModerationAction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ModerationActionKind'
        moderator:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        user:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        target_type:
          allOf:
          - $ref: '#/components/schemas/ReportTargetType'
          nullable: true
          readOnly: true
        target_id:
          type: string
          format: uuid
          nullable: true
        summary:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - kind
      - moderator
      - summary
      - target_id
      - target_type
      - user
    ModerationActionKind:
      enum:
      - reports_dismissed
      - content_removed
      - user_suspended
      - suspension_lifted
      - prompt_set
      - prompt_cleared
      - room_created
      - dispute_refunded
      - dispute_completed
      - payout_recorded
      - role_granted
      - role_revoked
      type: string
    ModerationActionPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModerationAction'
      required:
      - next_cursor
      - results
    Mover:
      type: object
      properties:
        record_id:
          type: string
          format: uuid
        previous_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - previous_value
      - record_id
      - value
    Movers:
      type: object
      properties:
        risers:
          type: array
          items:
            $ref: '#/components/schemas/Mover'
        fallers:
          type: array
          items:
            $ref: '#/components/schemas/Mover'
      required:
      - fallers
      - risers
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        actor:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        target_id:
          type: string
          format: uuid
          nullable: true
        subject:
          type: string
        created_at:
          type: string
          format: date-time
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - actor
      - created_at
      - id
      - kind
      - read_at
      - subject
      - target_id
    NotificationCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    NotificationKind:
      enum:
      - follow
      - post_liked
      - post_commented
      - post_hidden
      - post_restored
      - content_removed
      - account_suspended
      - account_reinstated
      - order_sold
      - order_ship_reminder
      - order_shipped
      - order_completed
      - order_cancelled
      - order_disputed
      - order_refunded
      - trade_proposed
      - trade_countered
      - trade_accepted
      - trade_declined
      - trade_ready_to_ship
      - trade_address_changed
      - trade_shipped
      - trade_completed
      - trade_cancelled
      - trade_disputed
      - trade_refunded
      type: string
    NotificationPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - next_cursor
      - results
    NotificationReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: created_at of the newest entry that was shown.
      required:
      - until
    NotificationSettings:
      type: object
      properties:
        follows:
          type: boolean
        likes:
          type: boolean
        comments:
          type: boolean
        orders:
          type: boolean
        trades:
          type: boolean
        market_email:
          type: boolean
          description: Also e-mail order and trade entries.
      required:
      - comments
      - follows
      - likes
      - market_email
      - orders
      - trades
    OpenDispute:
      type: object
      properties:
        id:
          type: string
          format: uuid
        opener:
          $ref: '#/components/schemas/UserSummary'
        reason:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        created_at:
          type: string
          format: date-time
        outcome:
          allOf:
          - $ref: '#/components/schemas/DisputeOutcome'
          nullable: true
        settlement_note:
          type: string
        settled_at:
          type: string
          format: date-time
          nullable: true
        order:
          allOf:
          - $ref: '#/components/schemas/DisputedOrder'
          nullable: true
        trade:
          allOf:
          - $ref: '#/components/schemas/TradeOverview'
          nullable: true
        is_party:
          type: boolean
          description: If true, the caller cannot settle it.
      required:
      - created_at
      - id
      - is_party
      - opener
      - order
      - outcome
      - photos
      - reason
      - settled_at
      - settlement_note
      - trade
    OpenDisputePage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OpenDispute'
      required:
      - next_cursor
      - results
    Order:
      type: object
      description: An order as one of its parties sees it.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        buyer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        seller:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          $ref: '#/components/schemas/MediaGrade'
        sleeve_grade:
          $ref: '#/components/schemas/SleeveGrade'
        condition_notes:
          type: string
        item_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        shipping:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        seller_payout:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/OrderState'
        role:
          allOf:
          - $ref: '#/components/schemas/OrderRole'
          readOnly: true
        group:
          $ref: '#/components/schemas/DealGroup'
        deadline_at:
          type: string
          format: date-time
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        tracking:
          type: string
        paid_at:
          type: string
          format: date-time
          nullable: true
        shipped_at:
          type: string
          format: date-time
          nullable: true
        delivered_at:
          type: string
          format: date-time
          nullable: true
        buyer_record_id:
          type: string
          format: uuid
          nullable: true
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
        dispute:
          allOf:
          - $ref: '#/components/schemas/Dispute'
          nullable: true
        ratings:
          type: array
          items:
            $ref: '#/components/schemas/Rating'
        ship_to:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
          readOnly: true
        payment_status:
          allOf:
          - $ref: '#/components/schemas/PaymentProgress'
          readOnly: true
        payment_ref:
          type: string
          readOnly: true
        actions:
          type: array
          items:
            $ref: '#/components/schemas/OrderAction'
          readOnly: true
      required:
      - actions
      - artist
      - buyer
      - buyer_record_id
      - condition_notes
      - created_at
      - currency
      - deadline_at
      - delivered_at
      - dispute
      - events
      - fee
      - group
      - id
      - item_price
      - listing_id
      - media_grade
      - paid_at
      - payment_ref
      - payment_status
      - photos
      - ratings
      - release_id
      - role
      - seller
      - seller_payout
      - ship_to
      - shipped_at
      - shipping
      - sleeve_grade
      - state
      - thumbnail_url
      - title
      - total
      - tracking
    OrderAction:
      enum:
      - pay
      - cancel
      - ship
      - confirm_received
      - dispute
      - rate
      type: string
    OrderCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
        expected_total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The item and shipping prices that the buyer saw.
        expected_revision:
          type: string
          minLength: 1
          description: The listing's revision that the buyer saw.
          maxLength: 64
        ship_to:
          $ref: '#/components/schemas/AddressRequest'
      required:
      - expected_total
      - id
      - listing_id
      - ship_to
    OrderEvent:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/OrderEventKind'
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - kind
    OrderEventKind:
      enum:
      - created
      - paid
      - shipped
      - receipt_confirmed
      - delivery_assumed
      - completed
      - disputed
      - settled_as_completed
      - settled_as_refunded
      - cancelled_by_buyer
      - cancelled_by_seller
      - payment_expired
      - shipping_expired
      - late_payment_refunded
      type: string
    OrderPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrderSummary'
      required:
      - next_cursor
      - results
    OrderRole:
      enum:
      - buyer
      - seller
      type: string
    OrderState:
      enum:
      - pending_payment
      - paid
      - shipped
      - delivered
      - completed
      - disputed
      - refunded
      - cancelled
      type: string
    OrderSummary:
      type: object
      description: An order as one of its parties sees it in a list.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        buyer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        seller:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          $ref: '#/components/schemas/MediaGrade'
        sleeve_grade:
          $ref: '#/components/schemas/SleeveGrade'
        condition_notes:
          type: string
        item_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        shipping:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        total:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        seller_payout:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        state:
          $ref: '#/components/schemas/OrderState'
        role:
          allOf:
          - $ref: '#/components/schemas/OrderRole'
          readOnly: true
        group:
          $ref: '#/components/schemas/DealGroup'
        deadline_at:
          type: string
          format: date-time
          nullable: true
      required:
      - artist
      - buyer
      - condition_notes
      - created_at
      - currency
      - deadline_at
      - fee
      - group
      - id
      - item_price
      - listing_id
      - media_grade
      - release_id
      - role
      - seller
      - seller_payout
      - shipping
      - sleeve_grade
      - state
      - thumbnail_url
      - title
      - total
    PatchedAccountUpdateRequest:
      type: object
      properties:
        handle:
          type: string
          minLength: 1
          pattern: ^[a-z0-9_]{3,20}$
        avatar_id:
          type: string
          format: uuid
          nullable: true
        bio:
          type: string
          maxLength: 300
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
        collection_public:
          type: boolean
        setup_completed:
          type: boolean
    PatchedGearUpdateRequest:
      type: object
      properties:
        edited_at:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/GearType'
        brand:
          type: string
          minLength: 1
          maxLength: 100
        model:
          type: string
          maxLength: 100
        notes:
          type: string
          maxLength: 5000
        photo_id:
          type: string
          format: uuid
          nullable: true
    PatchedListingTermsRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/ListingKind'
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
          description: Required unless kind is trade.
        shipping_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        country:
          type: string
          minLength: 1
          pattern: ^[A-Z]{2}$
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 12
          minItems: 2
        condition_notes:
          type: string
          maxLength: 1000
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          description: Regrades the record.
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          description: Regrades the record.
    PatchedNotificationSettingsRequest:
      type: object
      properties:
        follows:
          type: boolean
        likes:
          type: boolean
        comments:
          type: boolean
        orders:
          type: boolean
        trades:
          type: boolean
        market_email:
          type: boolean
          description: Also e-mail order and trade entries.
    PatchedRecordBulkUpdateRequest:
      type: object
      description: Requires record_ids.
      properties:
        record_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
          minItems: 1
        edited_at:
          type: string
          format: date-time
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        shelf_location:
          type: string
          maxLength: 100
        keep_existing_grades:
          type: boolean
          description: Set a grade only on the records that have none.
    PatchedRecordUpdateRequest:
      type: object
      description: The fields that an owner can edit.
      properties:
        release_id:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        artist:
          type: string
          minLength: 1
          maxLength: 500
        title:
          type: string
          minLength: 1
          maxLength: 500
        label:
          type: string
          maxLength: 500
        catno:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 2100
          minimum: 1880
          nullable: true
        country:
          type: string
          maxLength: 100
        format:
          type: string
          maxLength: 500
        variant:
          type: string
          maxLength: 500
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        notes:
          type: string
          maxLength: 5000
        shelf_location:
          type: string
          maxLength: 100
        purchase_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        edited_at:
          type: string
          format: date-time
    PauseReason:
      enum:
      - timeout
      - catalog_unavailable
      - token_revoked
      - unlinked
      - server_error
      type: string
    PaymentAvailability:
      type: object
      properties:
        is_available:
          type: boolean
      required:
      - is_available
    PaymentProgress:
      enum:
      - unpaid
      - declined
      - paid
      - refund_pending
      - refunded
      type: string
    PaymentSubject:
      enum:
      - order
      - trade
      type: string
    Payout:
      type: object
      properties:
        id:
          type: string
          format: uuid
        subject_kind:
          $ref: '#/components/schemas/PaymentSubject'
        subject_id:
          type: string
          format: uuid
        description:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        fee:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        paid_at:
          type: string
          format: date-time
          nullable: true
        transfer_reference:
          type: string
      required:
      - amount
      - created_at
      - currency
      - description
      - fee
      - id
      - paid_at
      - subject_id
      - subject_kind
      - transfer_reference
    PayoutPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
      required:
      - next_cursor
      - results
    PayoutTotal:
      type: object
      properties:
        currency:
          type: string
        due:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        paid:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - currency
      - due
      - paid
    PayoutTransferRequest:
      type: object
      properties:
        transfer_reference:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - transfer_reference
    Post:
      type: object
      properties:
        is_liked:
          type: boolean
          description: Whether the caller likes the post.
        like_count:
          type: integer
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        text:
          type: string
        photo:
          allOf:
          - $ref: '#/components/schemas/Media'
          nullable: true
        record:
          allOf:
          - $ref: '#/components/schemas/PostRecord'
          nullable: true
        is_now_playing:
          type: boolean
        prompt:
          allOf:
          - $ref: '#/components/schemas/PromptSummary'
          nullable: true
        comment_count:
          type: integer
          description: The comments that the caller may see.
        hidden:
          type: boolean
          description: Under review, and visible only to its author.
        created_at:
          type: string
          format: date-time
      required:
      - author
      - comment_count
      - created_at
      - hidden
      - id
      - is_liked
      - is_now_playing
      - like_count
      - photo
      - prompt
      - record
      - text
    PostCreateRequest:
      type: object
      description: Requires id, and at least one of text, photo_id and record_id.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 1000
        photo_id:
          type: string
          format: uuid
          nullable: true
        record_id:
          type: string
          format: uuid
          nullable: true
        prompt_id:
          type: string
          format: uuid
          nullable: true
        is_now_playing:
          type: boolean
          description: Requires record_id. It logs no spin; POST /spins does.
      required:
      - id
    PostLike:
      type: object
      properties:
        is_liked:
          type: boolean
          description: Whether the caller likes the post.
        like_count:
          type: integer
      required:
      - is_liked
      - like_count
    PostPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
      required:
      - next_cursor
      - results
    PostRecord:
      type: object
      description: The public fields of a linked record, as they were when the post
        was made.
      properties:
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        year:
          type: integer
          nullable: true
        variant:
          type: string
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
      required:
      - artist
      - cover_url
      - release_id
      - thumbnail_url
      - title
      - variant
      - year
    PresenceEvent:
      type: object
      properties:
        type:
          type: string
        conversation_id:
          type: string
          format: uuid
        here_count:
          type: integer
      required:
      - conversation_id
      - here_count
      - type
    PressingSuggestion:
      type: object
      properties:
        release:
          $ref: '#/components/schemas/ReleaseSummary'
        reason:
          $ref: '#/components/schemas/SuggestionReason'
      required:
      - reason
      - release
    PriceChange:
      type: object
      properties:
        date:
          type: string
          format: date
        previous_prices:
          type: array
          items:
            type: string
            format: decimal
            pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
            nullable: true
          description: One element per grade, in the order M, NM, VG+, VG, G+, G,
            F, P.
        prices:
          type: array
          items:
            type: string
            format: decimal
            pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
            nullable: true
          description: One element per grade, in the order M, NM, VG+, VG, G+, G,
            F, P.
      required:
      - date
      - previous_prices
      - prices
    PriceChangePage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceChange'
      required:
      - next_cursor
      - results
    Profile:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/ProfileUser'
        streak_days:
          type: integer
          description: As of the current day of user.
        follower_count:
          type: integer
        following_count:
          type: integer
        is_following:
          type: boolean
          description: Whether the caller follows user.
        is_follower:
          type: boolean
          description: Whether user follows the caller.
        record_count:
          type: integer
          nullable: true
          description: Null when private.
        common_record_count:
          type: integer
          nullable: true
          description: Null when private, and on the caller's own profile.
      required:
      - common_record_count
      - follower_count
      - following_count
      - is_follower
      - is_following
      - record_count
      - streak_days
      - user
    ProfileUser:
      type: object
      description: The public fields of a user.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        seller_rating:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
        bio:
          type: string
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        created_at:
          type: string
          format: date-time
      required:
      - avatar_url
      - bio
      - created_at
      - genres
      - handle
      - id
      - rating_count
      - seller_rating
    Prompt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        text:
          type: string
        answer_count:
          type: integer
          description: The answers that the caller may see.
      required:
      - answer_count
      - date
      - id
      - text
    PromptSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        text:
          type: string
      required:
      - date
      - id
      - text
    PromptTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - text
    PublicRecord:
      type: object
      description: All that other users see of a record in a public collection.
      properties:
        id:
          type: string
          format: uuid
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        label:
          type: string
        catno:
          type: string
        year:
          type: integer
          nullable: true
        variant:
          type: string
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
      required:
      - artist
      - catno
      - cover_url
      - id
      - label
      - media_grade
      - release_id
      - sleeve_grade
      - thumbnail_url
      - title
      - variant
      - year
    PublicRecordPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PublicRecord'
      required:
      - next_cursor
      - results
    RatedUser:
      type: object
      description: A user with their rating in the market.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        seller_rating:
          type: number
          format: double
          nullable: true
        rating_count:
          type: integer
      required:
      - avatar_url
      - handle
      - id
      - rating_count
      - seller_rating
    Rating:
      type: object
      properties:
        id:
          type: string
          format: uuid
        rater:
          $ref: '#/components/schemas/UserSummary'
        ratee_id:
          type: string
          format: uuid
        stars:
          type: integer
        text:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - ratee_id
      - rater
      - stars
      - text
    RatingCreateRequest:
      type: object
      description: Give exactly one of order_id and trade_id.
      properties:
        id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
        trade_id:
          type: string
          format: uuid
        stars:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          default: ''
          maxLength: 500
      required:
      - id
      - stars
    RatingPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Rating'
      required:
      - next_cursor
      - results
    Record:
      type: object
      description: A record or its tombstone, as phones store it.
      properties:
        release_id:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        artist:
          type: string
          maxLength: 500
        title:
          type: string
          maxLength: 500
        label:
          type: string
          maxLength: 500
        catno:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 2100
          minimum: 1880
          nullable: true
        country:
          type: string
          maxLength: 100
        format:
          type: string
          maxLength: 500
        variant:
          type: string
          maxLength: 500
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        notes:
          type: string
          maxLength: 5000
        shelf_location:
          type: string
          maxLength: 100
        purchase_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        id:
          type: string
          format: uuid
        deleted:
          type: boolean
        source:
          $ref: '#/components/schemas/RecordSource'
        market_state:
          $ref: '#/components/schemas/MarketState'
        created_at:
          type: string
          format: date-time
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        master_id:
          type: integer
          nullable: true
        barcodes:
          type: array
          items:
            type: string
          nullable: true
          description: Null without a release, and until the release's details have
            been fetched.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        spin_count:
          type: integer
      required:
      - artist
      - barcodes
      - catno
      - country
      - cover_url
      - created_at
      - deleted
      - format
      - genres
      - id
      - label
      - market_state
      - master_id
      - media_grade
      - notes
      - photos
      - purchase_price
      - release_id
      - shelf_location
      - sleeve_grade
      - source
      - spin_count
      - thumbnail_url
      - title
      - variant
      - year
    RecordBulkResult:
      type: object
      properties:
        rejected_record_ids:
          type: array
          items:
            type: string
            format: uuid
        rejection_codes:
          type: array
          items:
            type: string
          description: The error code of each element of rejected_record_ids, in the
            same order.
      required:
      - rejected_record_ids
      - rejection_codes
    RecordCreateRequest:
      type: object
      description: Requires id, and either release_id or both artist and title.
      properties:
        release_id:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        artist:
          type: string
          minLength: 1
          maxLength: 500
        title:
          type: string
          minLength: 1
          maxLength: 500
        label:
          type: string
          maxLength: 500
        catno:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 2100
          minimum: 1880
          nullable: true
        country:
          type: string
          maxLength: 100
        format:
          type: string
          maxLength: 500
        variant:
          type: string
          maxLength: 500
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        notes:
          type: string
          maxLength: 5000
        shelf_location:
          type: string
          maxLength: 100
        purchase_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        edited_at:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
      required:
      - id
    RecordIdsRequest:
      type: object
      properties:
        record_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
          minItems: 1
      required:
      - record_ids
    RecordPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Record'
      required:
      - next_cursor
      - results
    RecordPhotoRequest:
      type: object
      properties:
        media_id:
          type: string
          format: uuid
      required:
      - media_id
    RecordSource:
      enum:
      - import
      - search
      - manual
      type: string
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    RefusalEvent:
      type: object
      properties:
        type:
          type: string
        code:
          type: string
          description: An error code, as in HTTP responses.
        message_id:
          type: string
          nullable: true
          description: The `id` of a refused message.
      required:
      - code
      - message_id
      - type
    Release:
      type: object
      properties:
        release_id:
          type: integer
        master_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        label:
          type: string
        catno:
          type: string
        year:
          type: integer
          nullable: true
        country:
          type: string
        format:
          type: string
        variant:
          type: string
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        cover_url:
          type: string
          description: Empty when the release has no image.
        thumbnail_url:
          type: string
        discogs_url:
          type: string
          readOnly: true
        details_fetched_at:
          type: string
          format: date-time
          nullable: true
          description: Null while Discogs has not given tracklist and identifiers.
        tracklist:
          type: array
          items:
            $ref: '#/components/schemas/Track'
        identifiers:
          type: array
          items:
            $ref: '#/components/schemas/ReleaseIdentifier'
        barcodes:
          type: array
          items:
            type: string
      required:
      - artist
      - barcodes
      - catno
      - country
      - cover_url
      - details_fetched_at
      - discogs_url
      - format
      - genres
      - identifiers
      - label
      - master_id
      - release_id
      - thumbnail_url
      - title
      - tracklist
      - variant
      - year
    ReleaseIdentifier:
      type: object
      properties:
        type:
          type: string
        value:
          type: string
        description:
          type: string
      required:
      - description
      - type
      - value
    ReleasePage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReleaseSummary'
      required:
      - next_cursor
      - results
    ReleaseSummary:
      type: object
      properties:
        release_id:
          type: integer
        master_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        label:
          type: string
        catno:
          type: string
        year:
          type: integer
          nullable: true
        country:
          type: string
        format:
          type: string
        variant:
          type: string
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
        cover_url:
          type: string
          description: Empty when the release has no image.
        thumbnail_url:
          type: string
        discogs_url:
          type: string
          readOnly: true
      required:
      - artist
      - catno
      - country
      - cover_url
      - discogs_url
      - format
      - genres
      - label
      - master_id
      - release_id
      - thumbnail_url
      - title
      - variant
      - year
    ReleaseValuation:
      type: object
      properties:
        release_id:
          type: integer
        prices:
          type: array
          items:
            type: string
            format: decimal
            pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
            nullable: true
          description: One element per grade, in the order M, NM, VG+, VG, G+, G,
            F, P.
        sale_counts:
          type: array
          items:
            type: integer
          description: One element per grade, in the order M, NM, VG+, VG, G+, G,
            F, P. Above 0 only where the price is a community median.
        updated_at:
          type: string
          format: date-time
      required:
      - prices
      - release_id
      - sale_counts
      - updated_at
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/ReportCategory'
        reason:
          type: string
        state:
          $ref: '#/components/schemas/ReportState'
        created_at:
          type: string
          format: date-time
      required:
      - category
      - created_at
      - id
      - reason
      - state
      - target_id
      - target_type
    ReportCase:
      type: object
      description: A target with open reports. Its content is as the latest reporter
        saw it.
      properties:
        id:
          type: string
          format: uuid
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        is_hidden:
          type: boolean
        can_suspend:
          type: boolean
          readOnly: true
        report_count:
          type: integer
        first_reports:
          type: array
          items:
            $ref: '#/components/schemas/CaseReport'
        created_at:
          type: string
          format: date-time
      required:
      - author
      - can_suspend
      - created_at
      - first_reports
      - id
      - is_hidden
      - photos
      - report_count
      - target_id
      - target_type
      - text
      - title
    ReportCasePage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportCase'
      required:
      - next_cursor
      - results
    ReportCategory:
      enum:
      - spam
      - abuse
      - inappropriate
      - fraud
      - other
      type: string
    ReportCreateRequest:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/ReportTargetType'
        target_id:
          type: string
          format: uuid
        category:
          allOf:
          - $ref: '#/components/schemas/ReportCategory'
          default: other
        reason:
          type: string
          default: ''
          maxLength: 500
      required:
      - target_id
      - target_type
    ReportDecision:
      enum:
      - dismiss
      - remove
      - suspend
      type: string
    ReportState:
      enum:
      - open
      - actioned
      - dismissed
      type: string
    ReportTargetType:
      enum:
      - post
      - comment
      - listing
      - user
      - message
      type: string
    Role:
      enum:
      - user
      - moderator
      type: string
    Room:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        topic:
          type: string
        genres:
          type: array
          items:
            type: string
        member_count:
          type: integer
          description: The members whom the caller may see.
        here_count:
          type: integer
          readOnly: true
        is_member:
          type: boolean
      required:
      - genres
      - here_count
      - id
      - is_member
      - member_count
      - name
      - topic
    RoomCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 60
        topic:
          type: string
          minLength: 1
          maxLength: 200
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
      required:
      - id
      - name
      - topic
    RoomMemberPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
      required:
      - next_cursor
      - results
    RoomPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Room'
      required:
      - next_cursor
      - results
    RoomSuggestion:
      type: object
      properties:
        room:
          $ref: '#/components/schemas/Room'
        reason:
          $ref: '#/components/schemas/SuggestionReason'
      required:
      - reason
      - room
    SearchResults:
      type: object
      properties:
        releases:
          type: array
          items:
            $ref: '#/components/schemas/ReleaseSummary'
        collectors:
          type: array
          items:
            $ref: '#/components/schemas/CollectorResult'
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/Room'
      required:
      - collectors
      - releases
      - rooms
    SendEvent:
      type: object
      properties:
        type:
          type: string
        id:
          type: string
          format: uuid
          description: Generated by the sender. A repeat saves nothing.
        conversation_id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
      required:
      - conversation_id
      - id
      - text
      - type
    SettlementRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/DisputeOutcome'
        note:
          type: string
          default: ''
          description: Shown to both parties.
          maxLength: 1000
      required:
      - outcome
    ShipmentRequest:
      type: object
      properties:
        tracking:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - tracking
    SignIn:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - access
      - refresh
      - user
    SignInStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInVerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    SkipReason:
      enum:
      - extra_copy
      - not_vinyl
      - removed_earlier
      - already_owned
      - invalid_row
      type: string
    SkippedCount:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/SkipReason'
        count:
          type: integer
      required:
      - count
      - reason
    SkippedItem:
      type: object
      properties:
        id:
          type: integer
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        year:
          type: integer
          nullable: true
        format:
          type: string
          nullable: true
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        row_number:
          type: integer
          nullable: true
        cause:
          type: string
          description: What is wrong with a file's row, or empty.
      required:
      - artist
      - cause
      - format
      - id
      - media_grade
      - release_id
      - row_number
      - sleeve_grade
      - thumbnail_url
      - title
      - year
    SkippedItemPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SkippedItem'
      required:
      - next_cursor
      - results
    SkippedItemSelectionRequest:
      type: object
      description: Requires either item_ids or reason. Invalid rows cannot be added.
      properties:
        item_ids:
          type: array
          items:
            type: integer
            maximum: 9223372036854775807
            minimum: 1
            format: int64
          maxItems: 200
        reason:
          $ref: '#/components/schemas/SkipReason'
    SleeveGrade:
      enum:
      - M
      - NM
      - VG+
      - VG
      - G+
      - G
      - F
      - P
      - Generic
      - None
      type: string
    Spin:
      type: object
      properties:
        id:
          type: string
          format: uuid
        record_id:
          type: string
          format: uuid
        played_at:
          type: string
          format: date-time
        local_date:
          type: string
          format: date
          description: The phone's calendar day at played_at.
        deleted:
          type: boolean
      required:
      - deleted
      - id
      - local_date
      - played_at
      - record_id
    SpinCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        record_id:
          type: string
          format: uuid
        played_at:
          type: string
          format: date-time
        local_date:
          type: string
          format: date
          description: The phone's calendar day at played_at.
        utc_offset_minutes:
          type: integer
          maximum: 840
          minimum: -720
          description: The phone's current offset, positive east of UTC. It sets when
            a streak ends.
      required:
      - id
      - local_date
      - played_at
      - record_id
    SpinPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Spin'
      required:
      - next_cursor
      - results
    SuggestionReason:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/SuggestionReasonCode'
        artist:
          type: string
          description: Set for owned_artist.
        count:
          type: integer
          description: The caller's records by artist, or the number of shared artists.
        genres:
          type: array
          items:
            type: string
          description: Set for shared_genres.
      required:
      - artist
      - code
      - count
      - genres
    SuggestionReasonCode:
      enum:
      - owned_artist
      - shared_artists
      - shared_genres
      - open_room
      type: string
    Suggestions:
      type: object
      properties:
        pressings:
          type: array
          items:
            $ref: '#/components/schemas/PressingSuggestion'
        collectors:
          type: array
          items:
            $ref: '#/components/schemas/CollectorSuggestion'
        rooms:
          type: array
          items:
            $ref: '#/components/schemas/RoomSuggestion'
        joined_rooms:
          type: array
          items:
            $ref: '#/components/schemas/Room'
          description: The rooms that the caller joined last.
      required:
      - collectors
      - joined_rooms
      - pressings
      - rooms
    SuspendedUser:
      type: object
      description: What any list shows of a user.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        avatar_url:
          type: string
          nullable: true
          readOnly: true
        suspended_at:
          type: string
          format: date-time
      required:
      - avatar_url
      - handle
      - id
      - suspended_at
    SuspendedUserPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SuspendedUser'
      required:
      - next_cursor
      - results
    SyncPage:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/SyncedRecord'
        gear:
          type: array
          items:
            $ref: '#/components/schemas/Gear'
        spins:
          type: array
          items:
            $ref: '#/components/schemas/Spin'
        cursor:
          type: integer
          description: The cursor of the next request.
        has_more:
          type: boolean
      required:
      - cursor
      - gear
      - has_more
      - records
      - spins
    SyncedRecord:
      type: object
      description: A record or its tombstone, as phones store it.
      properties:
        release_id:
          type: integer
          maximum: 2147483647
          minimum: 1
          nullable: true
        artist:
          type: string
          maxLength: 500
        title:
          type: string
          maxLength: 500
        label:
          type: string
          maxLength: 500
        catno:
          type: string
          maxLength: 500
        year:
          type: integer
          maximum: 2100
          minimum: 1880
          nullable: true
        country:
          type: string
          maxLength: 100
        format:
          type: string
          maxLength: 500
        variant:
          type: string
          maxLength: 500
        genres:
          type: array
          items:
            $ref: '#/components/schemas/Genre'
          maxItems: 15
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        notes:
          type: string
          maxLength: 5000
        shelf_location:
          type: string
          maxLength: 100
        purchase_price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        id:
          type: string
          format: uuid
        deleted:
          type: boolean
        source:
          $ref: '#/components/schemas/RecordSource'
        market_state:
          $ref: '#/components/schemas/MarketState'
        created_at:
          type: string
          format: date-time
        cover_url:
          type: string
          nullable: true
        thumbnail_url:
          type: string
          nullable: true
        master_id:
          type: integer
          nullable: true
        barcodes:
          type: array
          items:
            type: string
          nullable: true
          description: Null without a release, and until the release's details have
            been fetched.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Media'
      required:
      - artist
      - barcodes
      - catno
      - country
      - cover_url
      - created_at
      - deleted
      - format
      - genres
      - id
      - label
      - market_state
      - master_id
      - media_grade
      - notes
      - photos
      - purchase_price
      - release_id
      - shelf_location
      - sleeve_grade
      - source
      - thumbnail_url
      - title
      - variant
      - year
    Thread:
      type: object
      description: Its parties are `buyer` and the seller of `listing`.
      properties:
        id:
          type: string
          format: uuid
        listing:
          $ref: '#/components/schemas/ListingSummary'
        buyer:
          $ref: '#/components/schemas/UserSummary'
        unread_count:
          type: integer
        last_text:
          type: string
          nullable: true
        last_author_id:
          type: string
          format: uuid
          nullable: true
        last_message_at:
          type: string
          format: date-time
          nullable: true
      required:
      - buyer
      - id
      - last_author_id
      - last_message_at
      - last_text
      - listing
      - unread_count
    ThreadOpenRequest:
      type: object
      properties:
        listing_id:
          type: string
          format: uuid
        counterparty_id:
          type: string
          format: uuid
      required:
      - counterparty_id
      - listing_id
    ThreadPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
      required:
      - next_cursor
      - results
    ThreadReadRequest:
      type: object
      properties:
        number:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - number
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Track:
      type: object
      properties:
        position:
          type: string
        title:
          type: string
        duration:
          type: string
        is_heading:
          type: boolean
      required:
      - duration
      - is_heading
      - position
      - title
    Trade:
      type: object
      description: A trade as one of its parties sees it.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        proposer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        receiver:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        state:
          $ref: '#/components/schemas/TradeState'
        terms:
          $ref: '#/components/schemas/TradeTerms'
        parties:
          type: array
          items:
            $ref: '#/components/schemas/TradeParty'
          description: Empty until the trade is accepted.
        created_at:
          type: string
          format: date-time
        accepted_at:
          type: string
          format: date-time
          nullable: true
        paid_at:
          type: string
          format: date-time
          nullable: true
        deadline_at:
          type: string
          format: date-time
          nullable: true
        group:
          $ref: '#/components/schemas/DealGroup'
        role:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          readOnly: true
        required_action:
          allOf:
          - $ref: '#/components/schemas/TradeAction'
          nullable: true
          readOnly: true
        versions:
          type: array
          items:
            $ref: '#/components/schemas/TradeHistoryEntry'
          description: Oldest first.
        events:
          type: array
          items:
            $ref: '#/components/schemas/TradeEvent'
        dispute:
          allOf:
          - $ref: '#/components/schemas/Dispute'
          nullable: true
        ratings:
          type: array
          items:
            $ref: '#/components/schemas/Rating'
        own_address:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
          readOnly: true
        ship_to:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
          readOnly: true
        payment_status:
          allOf:
          - $ref: '#/components/schemas/PaymentProgress'
          readOnly: true
        actions:
          type: array
          items:
            $ref: '#/components/schemas/TradeAction'
          readOnly: true
        outdated_record_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
          description: The records that keep the current terms from being accepted.
      required:
      - accepted_at
      - actions
      - created_at
      - deadline_at
      - dispute
      - events
      - group
      - id
      - listing_id
      - outdated_record_ids
      - own_address
      - paid_at
      - parties
      - payment_status
      - proposer
      - ratings
      - receiver
      - required_action
      - role
      - ship_to
      - state
      - terms
      - versions
    TradeAction:
      enum:
      - accept
      - counter
      - decline
      - withdraw
      - set_address
      - pay
      - cancel
      - ship
      - confirm_received
      - dispute
      - rate
      type: string
    TradeCounterRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        offered_record_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The proposer's records.
          maxItems: 10
          minItems: 1
        requested_record_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The receiver's records.
          maxItems: 10
          minItems: 1
        cash_top_up:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        top_up_payer:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          nullable: true
          description: Given exactly when cash_top_up is above 0.
        message:
          type: string
          maxLength: 1000
        expected_revisions:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 64
          description: By record id, the revision that the author saw.
        version:
          type: integer
          description: The version of the terms that is answered.
      required:
      - id
      - offered_record_ids
      - requested_record_ids
      - version
    TradeCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        offered_record_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The proposer's records.
          maxItems: 10
          minItems: 1
        requested_record_ids:
          type: array
          items:
            type: string
            format: uuid
          description: The receiver's records.
          maxItems: 10
          minItems: 1
        cash_top_up:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        top_up_payer:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          nullable: true
          description: Given exactly when cash_top_up is above 0.
        message:
          type: string
          maxLength: 1000
        expected_revisions:
          type: object
          additionalProperties:
            type: string
            minLength: 1
            maxLength: 64
          description: By record id, the revision that the author saw.
        listing_id:
          type: string
          format: uuid
      required:
      - id
      - listing_id
      - offered_record_ids
      - requested_record_ids
    TradeEvent:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/TradeEventKind'
        actor_role:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - actor_role
      - created_at
      - kind
    TradeEventKind:
      enum:
      - proposed
      - countered
      - accepted
      - declined
      - withdrawn
      - superseded
      - proposal_expired
      - address_set
      - paid
      - cancelled
      - payment_expired
      - shipping_expired
      - shipped
      - received
      - completed
      - disputed
      - settled_as_completed
      - settled_as_cancelled
      - late_payment_refunded
      type: string
    TradeHistoryEntry:
      type: object
      properties:
        version:
          type: integer
        author_role:
          $ref: '#/components/schemas/TradeRole'
        offered_items:
          type: array
          items:
            $ref: '#/components/schemas/TradeItem'
          description: The proposer's records.
        requested_items:
          type: array
          items:
            $ref: '#/components/schemas/TradeItem'
          description: The receiver's records.
        cash_top_up:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        top_up_payer:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          nullable: true
        currency:
          type: string
        created_at:
          type: string
          format: date-time
        message:
          type: string
          nullable: true
      required:
      - author_role
      - cash_top_up
      - created_at
      - currency
      - message
      - offered_items
      - requested_items
      - top_up_payer
      - version
    TradeItem:
      type: object
      description: What the other party of a trade learns of a record.
      properties:
        record_id:
          type: string
          format: uuid
        revision:
          type: string
          readOnly: true
          description: Changes with the pressing or a grade.
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        year:
          type: integer
          nullable: true
        variant:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        valuation:
          allOf:
          - $ref: '#/components/schemas/ReleaseValuation'
          nullable: true
        new_record_id:
          type: string
          format: uuid
          nullable: true
          description: The new owner's record, once the trade is completed.
      required:
      - artist
      - media_grade
      - new_record_id
      - record_id
      - release_id
      - revision
      - sleeve_grade
      - thumbnail_url
      - title
      - valuation
      - variant
      - year
    TradeOverview:
      type: object
      description: A trade without addresses or messages. A party whose account is
        deleted is null.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        proposer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        receiver:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        state:
          $ref: '#/components/schemas/TradeState'
        terms:
          $ref: '#/components/schemas/TradeTerms'
        parties:
          type: array
          items:
            $ref: '#/components/schemas/TradeParty'
          description: Empty until the trade is accepted.
        created_at:
          type: string
          format: date-time
        accepted_at:
          type: string
          format: date-time
          nullable: true
        paid_at:
          type: string
          format: date-time
          nullable: true
        deadline_at:
          type: string
          format: date-time
          nullable: true
      required:
      - accepted_at
      - created_at
      - deadline_at
      - id
      - listing_id
      - paid_at
      - parties
      - proposer
      - receiver
      - state
      - terms
    TradePage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TradeSummary'
      required:
      - next_cursor
      - results
    TradeParty:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/TradeRole'
        has_address:
          type: boolean
        tracking:
          type: string
        shipped_at:
          type: string
          format: date-time
          nullable: true
        received_at:
          type: string
          format: date-time
          nullable: true
          description: When this party confirmed receipt of the other's parcel.
      required:
      - has_address
      - received_at
      - role
      - shipped_at
      - tracking
    TradeRecord:
      type: object
      description: What the other party of a trade learns of a record.
      properties:
        record_id:
          type: string
          format: uuid
        revision:
          type: string
          readOnly: true
          description: Changes with the pressing or a grade.
        release_id:
          type: integer
          nullable: true
        artist:
          type: string
        title:
          type: string
        year:
          type: integer
          nullable: true
        variant:
          type: string
        thumbnail_url:
          type: string
          nullable: true
        media_grade:
          allOf:
          - $ref: '#/components/schemas/MediaGrade'
          nullable: true
        sleeve_grade:
          allOf:
          - $ref: '#/components/schemas/SleeveGrade'
          nullable: true
        valuation:
          allOf:
          - $ref: '#/components/schemas/ReleaseValuation'
          nullable: true
      required:
      - artist
      - media_grade
      - record_id
      - release_id
      - revision
      - sleeve_grade
      - thumbnail_url
      - title
      - valuation
      - variant
      - year
    TradeRecordPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TradeRecord'
      required:
      - next_cursor
      - results
    TradeRole:
      enum:
      - proposer
      - receiver
      type: string
    TradeState:
      enum:
      - proposed
      - countered
      - accepted
      - declined
      - shipped
      - disputed
      - completed
      - cancelled
      type: string
    TradeSummary:
      type: object
      description: A trade as one of its parties sees it in a list.
      properties:
        id:
          type: string
          format: uuid
        listing_id:
          type: string
          format: uuid
          nullable: true
        proposer:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        receiver:
          allOf:
          - $ref: '#/components/schemas/RatedUser'
          nullable: true
        state:
          $ref: '#/components/schemas/TradeState'
        terms:
          $ref: '#/components/schemas/TradeTerms'
        parties:
          type: array
          items:
            $ref: '#/components/schemas/TradeParty'
          description: Empty until the trade is accepted.
        created_at:
          type: string
          format: date-time
        accepted_at:
          type: string
          format: date-time
          nullable: true
        paid_at:
          type: string
          format: date-time
          nullable: true
        deadline_at:
          type: string
          format: date-time
          nullable: true
        group:
          $ref: '#/components/schemas/DealGroup'
        role:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          readOnly: true
        required_action:
          allOf:
          - $ref: '#/components/schemas/TradeAction'
          nullable: true
          readOnly: true
      required:
      - accepted_at
      - created_at
      - deadline_at
      - group
      - id
      - listing_id
      - paid_at
      - parties
      - proposer
      - receiver
      - required_action
      - role
      - state
      - terms
    TradeTerms:
      type: object
      properties:
        version:
          type: integer
        author_role:
          $ref: '#/components/schemas/TradeRole'
        offered_items:
          type: array
          items:
            $ref: '#/components/schemas/TradeItem'
          description: The proposer's records.
        requested_items:
          type: array
          items:
            $ref: '#/components/schemas/TradeItem'
          description: The receiver's records.
        cash_top_up:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        top_up_payer:
          allOf:
          - $ref: '#/components/schemas/TradeRole'
          nullable: true
        currency:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - author_role
      - cash_top_up
      - created_at
      - currency
      - offered_items
      - requested_items
      - top_up_payer
      - version
    TradeVersionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version of the terms that is answered.
      required:
      - version
    UnreadMessageCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    UserSummary:
      type: object
      description: What any list shows of a user.
      properties:
        id:
          type: string
          format: uuid
        handle:
          type: string
        avatar_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - avatar_url
      - handle
      - id
    ValuationPage:
      type: object
      description: One page of a list.
      properties:
        next_cursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReleaseValuation'
        next_updated_since:
          type: string
          format: date-time
          description: 'On the first page: the updated_since of the next pull.'
      required:
      - next_cursor
      - next_updated_since
      - results
    ValueHistory:
      type: object
      properties:
        snapshots:
          type: array
          items:
            $ref: '#/components/schemas/ValueSnapshot'
          description: Oldest first. The last is today.
      required:
      - snapshots
    ValueSnapshot:
      type: object
      description: The five changes sum to the difference from the previous snapshot's
        total_value.
      properties:
        date:
          type: string
          format: date
        total_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        price_change:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Of unchanged records valued on both dates.
        added_change:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        removed_change:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
        regraded_change:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Of records whose grade or release changed.
        coverage_change:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: Of records that gained or lost a price.
      required:
      - added_change
      - coverage_change
      - date
      - price_change
      - regraded_change
      - removed_change
      - total_value
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
...
