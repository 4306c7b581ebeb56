openapi: 3.1.0
info:
  title: Lintel API
  version: '1'
paths:
  /api/v1/auth/code:
    post:
      operationId: auth_code_create
      description: Mails a sign-in code. The response is the same for unknown addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/call-declines/{token}:
    post:
      operationId: call_declines_create
      description: The `declineUrl` of a ring push, for a phone whose app is not running.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - call-declines
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}:
    get:
      operationId: calls_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}/accept:
    post:
      operationId: calls_accept_create
      description: The first phone wins and may repeat this. Others get 409 with `details.cancelReason`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}/decline:
    post:
      operationId: calls_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}/end:
    post:
      operationId: calls_end_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}/replies:
    post:
      operationId: calls_replies_create
      description: Shows a reply on the panel. A ringing call keeps ringing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReplyRequest'
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/{id}/unlock:
    post:
      operationId: calls_unlock_create
      description: Opens the call's entrance, for the member who answered, while the
        call is active.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnlockEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/calls/active:
    get:
      operationId: calls_active_list
      description: Lists the calls that this phone should ring for or has won.
      tags:
      - calls
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/deletion-requests:
    post:
      operationId: deletion_requests_create
      description: Ends all access at once, and a holder's household's too. It cannot
        be undone.
      tags:
      - deletion-requests
      security:
      - phoneToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/devices:
    post:
      operationId: devices_create
      description: Registers this phone for calls. A member with no registered phone
        is never rung.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/devices/test-ring:
    post:
      operationId: devices_test_ring_create
      description: Rings this phone by push, unless the response names a blocker.
        No call is recorded.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTestRingRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestRing'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/dnd:
    put:
      operationId: dnd_update
      tags:
      - dnd
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DndSettingRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DndSetting'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/entrances:
    get:
      operationId: entrances_list
      description: Lists the entrances that the user may open.
      parameters:
      - in: query
        name: propertyId
        schema:
          type: string
          format: uuid
      tags:
      - entrances
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Entrance'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/entrances/{id}/unlock:
    post:
      operationId: entrances_unlock_create
      description: Responds within 8 s. The result is `ok` only after the gateway
        reported the pulse.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entrances
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnlockRequest'
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnlockEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/events:
    get:
      operationId: events_retrieve
      description: Server-sent events, each with one JSON `data` line. Delivery is
        at most once.
      tags:
      - events
      security:
      - phoneToken: []
      - panelToken: []
      - gatewayToken: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/StreamEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/gateway/commands:
    get:
      operationId: gateway_commands_list
      tags:
      - gateway
      security:
      - gatewayToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UnlockCommand'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/gateway/commands/{id}/claim:
    post:
      operationId: gateway_commands_claim_create
      description: Succeeds once. Pulse only within `remainingMs` of having sent this
        request.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gateway
      security:
      - gatewayToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommandClaim'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/gateway/commands/{id}/result:
    post:
      operationId: gateway_commands_result_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gateway
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommandReportRequest'
        required: true
      security:
      - gatewayToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/gateway/heartbeat:
    post:
      operationId: gateway_heartbeat_create
      tags:
      - gateway
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HeartbeatRequest'
        required: true
      security:
      - gatewayToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GatewayInfo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/guest-arrivals:
    get:
      operationId: guest_arrivals_list
      description: Lists the early or late guests whom the user can still admit.
      tags:
      - guest-arrivals
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GuestArrival'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/guest-arrivals/{id}/admit:
    post:
      operationId: guest_arrivals_admit_create
      description: The host's own unlock of the entrance where the guest waits.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - guest-arrivals
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnlockEvent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/history:
    get:
      operationId: history_list
      description: Lists the calls, unlocks and pass uses of the user's households,
        in pages of 50.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: passId
        schema:
          type: string
          format: uuid
      - in: query
        name: propertyId
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          enum:
          - call
          - unlock
          - pass
          - pin
          type: string
          minLength: 1
      tags:
      - history
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/history/{id}:
    get:
      operationId: history_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - history
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/household:
    get:
      operationId: household_retrieve
      parameters:
      - in: query
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - household
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Household'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/household/{id}:
    delete:
      operationId: household_destroy
      description: Removes a member and signs them out, or cancels an invitation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revokePasses
        schema:
          type: boolean
          default: false
      tags:
      - household
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/household/invites:
    post:
      operationId: household_invites_create
      tags:
      - household
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdMember'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/household/invites/{id}/resend:
    post:
      operationId: household_invites_resend_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - household
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HouseholdMember'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/me/password:
    put:
      operationId: me_password_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/media/{room}/join:
    post:
      operationId: media_join_create
      parameters:
      - in: path
        name: room
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - phoneToken: []
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/media/{room}/signals:
    post:
      operationId: media_signals_create
      description: Forwards a signal to the other side as a `media_signal` event.
      parameters:
      - in: path
        name: room
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSignalRequest'
        required: true
      security:
      - phoneToken: []
      - panelToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/memberships:
    get:
      operationId: memberships_list
      description: Lists active memberships and pending invitations.
      tags:
      - memberships
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/memberships/{id}:
    patch:
      operationId: memberships_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMembershipSettingsRequest'
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/memberships/{id}/accept:
    post:
      operationId: memberships_accept_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/memberships/{id}/decline:
    post:
      operationId: memberships_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel:
    get:
      operationId: panel_retrieve
      tags:
      - panel
      security:
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PanelInfo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/calls:
    post:
      operationId: panel_calls_create
      description: Calls a unit, and ends this panel's previous call.
      tags:
      - panel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCallRequest'
        required: true
      security:
      - panelToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PanelCall'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/calls/{id}:
    get:
      operationId: panel_calls_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - panel
      security:
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PanelCall'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/calls/{id}/end:
    post:
      operationId: panel_calls_end_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - panel
      security:
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PanelCall'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/calls/{id}/message:
    post:
      operationId: panel_calls_message_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - panel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVisitorMessageRequest'
      security:
      - panelToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/calls/{id}/snapshot:
    put:
      operationId: panel_calls_snapshot_update
      description: At most 512 KiB, and 1920 pixels a side.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - panel
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
      security:
      - panelToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/directory:
    get:
      operationId: panel_directory_list
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 60
      tags:
      - panel
      security:
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DirectoryUnit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/panel/entries:
    post:
      operationId: panel_entries_create
      description: Presents a QR code or a PIN at the panel's entrance. Responds within
        8 s.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      tags:
      - panel
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPanelEntryRequest'
        required: true
      security:
      - panelToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PanelEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/passes:
    get:
      operationId: passes_list
      description: Lists the unit's live passes and its 50 latest past ones.
      parameters:
      - in: query
        name: membershipId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Pass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: passes_create
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPassRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/passes/{id}:
    get:
      operationId: passes_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/passes/{id}/revoke:
    post:
      operationId: passes_revoke_create
      description: For the creator and the holder. An expired or revoked pass stays
        as it is.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/passes/delivery:
    post:
      operationId: passes_delivery_create
      description: Creates a PIN for one visit today. It opens each entrance once
        within 10 minutes.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: A repeated request with the same key returns the first request's
          result.
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDeliveryPassRequest'
        required: true
      security:
      - phoneToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/sessions:
    get:
      operationId: sessions_list
      tags:
      - sessions
      security:
      - phoneToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/sessions/{id}:
    delete:
      operationId: sessions_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - phoneToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/site-devices/pair:
    post:
      operationId: site_devices_pair_create
      tags:
      - site-devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pairing'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/v1/snapshots/{token}:
    get:
      operationId: snapshots_retrieve
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - snapshots
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ApnsEnvironment:
      enum:
      - production
      - sandbox
      type: string
    Blank:
      enum:
      - ''
    Blocker:
      enum:
      - no_push_token
      - do_not_disturb
      - push_not_configured
      type: string
    Call:
      type: object
      description: The context gives `can_unlock` and `cancel_reason`, which differ
        between phones.
      properties:
        id:
          type: string
          format: uuid
        entranceId:
          type: string
          format: uuid
        entranceName:
          type: string
        propertyId:
          type: string
          format: uuid
        propertyName:
          type: string
        unitId:
          type: string
          format: uuid
        unitName:
          type: string
        hasCamera:
          type: boolean
        canUnlock:
          type: boolean
          readOnly: true
        status:
          $ref: '#/components/schemas/CallStatus'
        answeredBy:
          type:
          - string
          - 'null'
          format: uuid
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type:
          - string
          - 'null'
          format: date-time
        endedAt:
          type:
          - string
          - 'null'
          format: date-time
        ringDeadline:
          type: string
          format: date-time
          readOnly: true
        remainingMs:
          type: integer
          description: Until the ring deadline, or the time limit once answered.
        snapshotUrl:
          type:
          - string
          - 'null'
          readOnly: true
          description: A 404 until the panel uploads.
        mediaRoom:
          type: string
          format: uuid
        cancelReason:
          readOnly: true
          description: Null while this phone should ring, or is the winner of the
            active call.
          oneOf:
          - $ref: '#/components/schemas/CancelReason'
          - $ref: '#/components/schemas/Null'
      required:
      - answeredAt
      - answeredBy
      - canUnlock
      - cancelReason
      - endedAt
      - entranceId
      - entranceName
      - hasCamera
      - id
      - mediaRoom
      - propertyId
      - propertyName
      - remainingMs
      - ringDeadline
      - snapshotUrl
      - startedAt
      - status
      - unitId
      - unitName
    CallCancelledEvent:
      type: object
      properties:
        type:
          type: string
          const: call_cancelled
        callId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/CancelReason'
      required:
      - callId
      - reason
      - type
    CallReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        preset:
          oneOf:
          - $ref: '#/components/schemas/ReplyPreset'
          - $ref: '#/components/schemas/Null'
        text:
          type: string
      required:
      - id
      - preset
      - text
    CallRingingEvent:
      type: object
      properties:
        type:
          type: string
          const: call_ringing
        call:
          $ref: '#/components/schemas/Call'
      required:
      - call
      - type
    CallStatus:
      enum:
      - ringing
      - answered
      - missed
      - declined
      - ended
      type: string
    CancelReason:
      enum:
      - answered_elsewhere
      - answered_on_other_device
      - declined
      - missed
      - visitor_left
      - ended
      - time_limit
      - access_ended
      type: string
    CommandClaim:
      type: object
      properties:
        entranceId:
          type: string
          format: uuid
        remainingMs:
          type: integer
      required:
      - entranceId
      - remainingMs
    CommandOutcome:
      enum:
      - pulsed
      - relay_error
      - expired
      - unknown
      type: string
    CommandReportRequest:
      type: object
      properties:
        outcome:
          allOf:
          - $ref: '#/components/schemas/CommandOutcome'
          description: relay_error and expired mean that the door certainly stayed
            shut.
        pulseId:
          type: string
          format: uuid
      required:
      - outcome
    DataChangedEvent:
      type: object
      properties:
        type:
          type: string
          const: data_changed
        resource:
          $ref: '#/components/schemas/Resource'
      required:
      - resource
      - type
    DeletionRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        requestedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/DeletionStatus'
      required:
      - requestedAt
      - status
      - userId
    DeletionStatus:
      enum:
      - pending
      - done
      type: string
    DeviceRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        pushToken:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        voipToken:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        apnsEnvironment:
          allOf:
          - $ref: '#/components/schemas/ApnsEnvironment'
          default: production
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
      - platform
      - pushToken
    DirectoryUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        residentNames:
          type: array
          items:
            type: string
      required:
      - id
      - name
      - residentNames
    DndSetting:
      type: object
      description: The schedule is in the property's time zone, and applies whether
        or not `enabled` is set.
      properties:
        membershipId:
          type: string
          format: uuid
        enabled:
          type: boolean
        scheduleStart:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        scheduleEnd:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - enabled
      - membershipId
      - scheduleEnd
      - scheduleStart
    DndSettingRequest:
      type: object
      description: The schedule is in the property's time zone, and applies whether
        or not `enabled` is set.
      properties:
        membershipId:
          type: string
          format: uuid
        enabled:
          type: boolean
        scheduleStart:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        scheduleEnd:
          type:
          - string
          - 'null'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - enabled
      - membershipId
      - scheduleEnd
      - scheduleStart
    DoorOpenedEvent:
      type: object
      properties:
        type:
          type: string
          const: door_opened
        entranceId:
          type: string
          format: uuid
      required:
      - entranceId
      - type
    Entrance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        propertyId:
          type: string
          format: uuid
        name:
          type: string
        type:
          $ref: '#/components/schemas/EntranceType'
        hasCamera:
          type: boolean
        hasKeypad:
          type: boolean
        online:
          type: boolean
        lat:
          type: number
          format: double
          readOnly: true
          description: The property's if the entrance has none.
        lng:
          type: number
          format: double
          readOnly: true
      required:
      - hasCamera
      - hasKeypad
      - id
      - lat
      - lng
      - name
      - online
      - propertyId
      - type
    EntranceStatusEvent:
      type: object
      properties:
        type:
          type: string
          const: entrance_status
        entranceId:
          type: string
          format: uuid
        online:
          type: boolean
      required:
      - entranceId
      - online
      - type
    EntranceType:
      enum:
      - gate
      - door
      - garage
      - elevator
      type: string
    Error:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorDetail'
      required:
      - error
    ErrorCode:
      enum:
      - validation_error
      - malformed_request
      - unauthenticated
      - forbidden
      - not_found
      - method_not_allowed
      - unsupported_media_type
      - payload_too_large
      - rate_limited
      - service_unavailable
      - internal_error
      - idempotency_conflict
      - invalid_code
      - invalid_credentials
      - weak_password
      - manager_password
      - last_manager
      - invalid_pairing_code
      - too_many_streams
      - household_full
      - already_member
      - already_invited
      - invite_expired
      - holder_only
      - cannot_remove_self
      - not_granted
      - entrance_offline
      - entrance_timeout
      - command_expired
      - call_already_answered
      - call_ended
      - call_not_active
      - message_not_allowed
      - invalid_image
      - pass_not_started
      - pass_expired
      - pass_revoked
      - pass_used_up
      - pass_wrong_entrance
      - pass_outside_hours
      - pass_unknown
      - pass_window_invalid
      - pass_window_too_long
      - pass_entrance_unsupported
      - pin_limit_reached
      - pin_unit_required
      - pin_entry_paused
      - arrival_expired
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English. Never shown to users.
        details:
          type: object
          additionalProperties: true
      required:
      - code
      - details
      - message
    GatewayEntrance:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    GatewayInfo:
      type: object
      properties:
        entrances:
          type: array
          items:
            $ref: '#/components/schemas/GatewayEntrance'
      required:
      - entrances
    GuestArrival:
      type: object
      properties:
        id:
          type: string
          format: uuid
        passId:
          type: string
          format: uuid
        passLabel:
          type: string
        entranceId:
          type: string
          format: uuid
        entranceName:
          type: string
        propertyName:
          type: string
        reason:
          $ref: '#/components/schemas/ErrorCode'
        remainingMs:
          type: integer
      required:
      - entranceId
      - entranceName
      - id
      - passId
      - passLabel
      - propertyName
      - reason
      - remainingMs
    GuestArrivedEvent:
      type: object
      properties:
        type:
          type: string
          const: guest_arrived
        arrival:
          $ref: '#/components/schemas/GuestArrival'
      required:
      - arrival
      - type
    HeartbeatEvent:
      type: object
      properties:
        type:
          type: string
          const: heartbeat
      required:
      - type
    HeartbeatRequest:
      type: object
      properties:
        entrances:
          type: array
          items:
            $ref: '#/components/schemas/RelayStatusRequest'
      required:
      - entrances
    HistoryEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the call or of the unlock event.
        type:
          $ref: '#/components/schemas/HistoryType'
        at:
          type: string
          format: date-time
        propertyId:
          type: string
          format: uuid
        propertyName:
          type: string
        timezone:
          type: string
        unitName:
          type: string
        entranceId:
          type: string
          format: uuid
        entranceName:
          type: string
        entranceType:
          $ref: '#/components/schemas/EntranceType'
        actorId:
          type:
          - string
          - 'null'
          format: uuid
        actorName:
          type:
          - string
          - 'null'
        source:
          oneOf:
          - $ref: '#/components/schemas/UnlockSource'
          - $ref: '#/components/schemas/Null'
        result:
          $ref: '#/components/schemas/HistoryResult'
        messageKey:
          oneOf:
          - $ref: '#/components/schemas/ErrorCode'
          - $ref: '#/components/schemas/Null'
        passId:
          type:
          - string
          - 'null'
          format: uuid
        passLabel:
          type:
          - string
          - 'null'
        snapshotUrl:
          type:
          - string
          - 'null'
          readOnly: true
        durationSeconds:
          type:
          - integer
          - 'null'
          readOnly: true
        replies:
          type: array
          items:
            $ref: '#/components/schemas/CallReply'
          readOnly: true
        visitorMessage:
          oneOf:
          - $ref: '#/components/schemas/VisitorMessage'
          - type: 'null'
      required:
      - actorId
      - actorName
      - at
      - durationSeconds
      - entranceId
      - entranceName
      - entranceType
      - id
      - messageKey
      - passId
      - passLabel
      - propertyId
      - propertyName
      - replies
      - result
      - snapshotUrl
      - source
      - timezone
      - type
      - unitName
      - visitorMessage
    HistoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    HistoryResult:
      enum:
      - ok
      - denied
      - offline
      - timeout
      - pending
      - ringing
      - answered
      - missed
      - declined
      type: string
    HistoryType:
      enum:
      - call
      - unlock
      - pass
      - pin
      type: string
    Household:
      type: object
      properties:
        unitName:
          type: string
        memberLimit:
          type: integer
        memberCount:
          type: integer
          description: With pending invitations, without staff.
        canManage:
          type: boolean
        members:
          type: array
          items:
            $ref: '#/components/schemas/HouseholdMember'
      required:
      - canManage
      - memberCount
      - memberLimit
      - members
      - unitName
    HouseholdMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The membership's ID.
        userId:
          type: string
          format: uuid
        displayName:
          type: string
          readOnly: true
          description: Empty until the invitee accepts.
        email:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        isSelf:
          type: boolean
          readOnly: true
        inviteExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        livePasses:
          type: array
          items:
            $ref: '#/components/schemas/LivePass'
      required:
      - displayName
      - email
      - id
      - inviteExpiresAt
      - isSelf
      - livePasses
      - role
      - status
      - userId
    IceCandidate:
      type: object
      properties:
        candidate:
          type: string
          maxLength: 1000
        sdpMid:
          type:
          - string
          - 'null'
          maxLength: 32
        sdpMLineIndex:
          type:
          - integer
          - 'null'
          maximum: 15
          minimum: 0
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceCandidateRequest:
      type: object
      properties:
        candidate:
          type: string
          maxLength: 1000
        sdpMid:
          type:
          - string
          - 'null'
          minLength: 1
          maxLength: 32
        sdpMLineIndex:
          type:
          - integer
          - 'null'
          maximum: 15
          minimum: 0
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
        credential:
          type: string
      required:
      - credential
      - urls
      - username
    IceTransportPolicy:
      enum:
      - all
      - relay
      type: string
    InvitationRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
          description: The holder's membership.
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: 'For a new account. Default: the holder''s.'
      required:
      - email
      - membershipId
    Language:
      enum:
      - en
      - es
      - fr
      type: string
    LivePass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        kind:
          $ref: '#/components/schemas/PassKind'
      required:
      - id
      - kind
      - label
    Locale:
      enum:
      - system
      - en
      - es
      - fr
      type: string
    MediaRoom:
      type: object
      properties:
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
        iceTransportPolicy:
          $ref: '#/components/schemas/IceTransportPolicy'
      required:
      - iceServers
      - iceTransportPolicy
    MediaSignal:
      type: object
      properties:
        room:
          type: string
          format: uuid
        peerId:
          type: string
          format: uuid
        connectionId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/SignalKind'
        sdp:
          type:
          - string
          - 'null'
        candidate:
          oneOf:
          - $ref: '#/components/schemas/IceCandidate'
          - type: 'null'
      required:
      - candidate
      - connectionId
      - kind
      - peerId
      - room
      - sdp
    MediaSignalEvent:
      type: object
      properties:
        type:
          type: string
          const: media_signal
        signal:
          $ref: '#/components/schemas/MediaSignal'
      required:
      - signal
      - type
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        propertyId:
          type: string
          format: uuid
        property:
          $ref: '#/components/schemas/Property'
        unitId:
          type: string
          format: uuid
        unitName:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        status:
          $ref: '#/components/schemas/MembershipStatus'
        entranceIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        showNameOnPanel:
          type: boolean
        invitedByName:
          type:
          - string
          - 'null'
        inviteExpiresAt:
          type:
          - string
          - 'null'
          format: date-time
        dnd:
          $ref: '#/components/schemas/DndSetting'
      required:
      - dnd
      - entranceIds
      - id
      - inviteExpiresAt
      - invitedByName
      - property
      - propertyId
      - role
      - showNameOnPanel
      - status
      - unitId
      - unitName
      - userId
    MembershipStatus:
      enum:
      - invited
      - active
      - removed
      type: string
    NewCallRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
      required:
      - unitId
    NewDeliveryPassRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 40
        entranceIds:
          type: array
          items:
            type: string
            format: uuid
          description: The default is every keypad entrance of the grant.
          minItems: 1
      required:
      - label
      - membershipId
    NewPanelEntryRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PassKind'
        code:
          type: string
          minLength: 1
          description: A QR code holds 4,296 characters.
          maxLength: 4296
        unitId:
          type: string
          format: uuid
          description: Answers pin_unit_required.
      required:
      - code
      - kind
    NewPassRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 40
        entranceIds:
          type: array
          items:
            type: string
            format: uuid
          minItems: 1
        kind:
          $ref: '#/components/schemas/PassKind'
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
        maxUses:
          type:
          - integer
          - 'null'
          maximum: 50
          minimum: 1
        weekly:
          oneOf:
          - $ref: '#/components/schemas/WeeklyWindowRequest'
          - type: 'null'
      required:
      - entranceIds
      - kind
      - label
      - membershipId
      - validFrom
      - validTo
    NewReplyRequest:
      type: object
      properties:
        preset:
          $ref: '#/components/schemas/ReplyPreset'
        text:
          type: string
          minLength: 1
          maxLength: 120
    NewSignalRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/SignalKind'
        connectionId:
          type: string
          format: uuid
          description: Chosen by the phone for each connection.
        peerId:
          type: string
          format: uuid
          description: The phone that a panel addresses.
        sdp:
          type: string
          minLength: 1
          maxLength: 32000
        candidate:
          $ref: '#/components/schemas/IceCandidateRequest'
      required:
      - connectionId
      - kind
    NewTestRingRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
      required:
      - membershipId
    NewVisitorMessageRequest:
      type: object
      properties:
        preset:
          $ref: '#/components/schemas/VisitorMessagePreset'
        text:
          type: string
          minLength: 1
          maxLength: 200
    'Null':
      type: 'null'
    Pairing:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    PairingCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
        kind:
          $ref: '#/components/schemas/SiteDeviceKind'
      required:
      - code
      - kind
    PanelCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitName:
          type: string
        status:
          allOf:
          - $ref: '#/components/schemas/PanelCallStatus'
          readOnly: true
        answeredPeerId:
          type:
          - string
          - 'null'
          format: uuid
        mediaRoom:
          type: string
          format: uuid
        remainingMs:
          type: integer
        canLeaveMessage:
          type: boolean
          readOnly: true
        reply:
          oneOf:
          - $ref: '#/components/schemas/CallReply'
          - type: 'null'
      required:
      - answeredPeerId
      - canLeaveMessage
      - id
      - mediaRoom
      - remainingMs
      - reply
      - status
      - unitName
    PanelCallStatus:
      enum:
      - ringing
      - answered
      - ended
      - unanswered
      - unavailable
      type: string
    PanelCallUpdatedEvent:
      type: object
      properties:
        type:
          type: string
          const: panel_call_updated
        call:
          $ref: '#/components/schemas/PanelCall'
      required:
      - call
      - type
    PanelEntry:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/UnlockResult'
        messageKey:
          oneOf:
          - $ref: '#/components/schemas/ErrorCode'
          - $ref: '#/components/schemas/Null'
        hostNotified:
          type: boolean
        opensAt:
          type:
          - string
          - 'null'
          format: date-time
        retryAfterSeconds:
          type:
          - integer
          - 'null'
      required:
      - hostNotified
      - messageKey
      - opensAt
      - result
      - retryAfterSeconds
    PanelInfo:
      type: object
      properties:
        propertyName:
          type: string
        timezone:
          type: string
        entranceId:
          type: string
          format: uuid
        entranceName:
          type: string
        hasCamera:
          type: boolean
        hasKeypad:
          type: boolean
        frontDesk:
          oneOf:
          - $ref: '#/components/schemas/DirectoryUnit'
          - type: 'null'
      required:
      - entranceId
      - entranceName
      - frontDesk
      - hasCamera
      - hasKeypad
      - propertyName
      - timezone
    Pass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdBy:
          type:
          - string
          - 'null'
          format: uuid
        createdByName:
          type: string
          readOnly: true
        propertyId:
          type: string
          format: uuid
        propertyName:
          type: string
        timezone:
          type: string
        unitId:
          type: string
          format: uuid
        unitName:
          type: string
        label:
          type: string
        kind:
          $ref: '#/components/schemas/PassKind'
        code:
          type:
          - string
          - 'null'
          description: The six digits, or the text of the QR code. Like the URLs,
            it is null except for the creator and for a holder who may open all of
            the entrances.
        entranceIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        entranceNames:
          type: array
          items:
            type: string
          readOnly: true
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
        maxUses:
          type:
          - integer
          - 'null'
        uses:
          type: integer
        status:
          $ref: '#/components/schemas/PassStatus'
        weekly:
          oneOf:
          - $ref: '#/components/schemas/WeeklyWindow'
          - type: 'null'
        isDelivery:
          type: boolean
        walletSaved:
          type: boolean
        canRevoke:
          type: boolean
          readOnly: true
        guestUrl:
          type:
          - string
          - 'null'
          readOnly: true
        qrImageUrl:
          type:
          - string
          - 'null'
          readOnly: true
        appleWalletUrl:
          type:
          - string
          - 'null'
          readOnly: true
        googleWalletUrl:
          type:
          - string
          - 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - appleWalletUrl
      - canRevoke
      - code
      - createdAt
      - createdBy
      - createdByName
      - entranceIds
      - entranceNames
      - googleWalletUrl
      - guestUrl
      - id
      - isDelivery
      - kind
      - label
      - maxUses
      - propertyId
      - propertyName
      - qrImageUrl
      - status
      - timezone
      - unitId
      - unitName
      - uses
      - validFrom
      - validTo
      - walletSaved
      - weekly
    PassKind:
      enum:
      - pass
      - pin
      type: string
    PassStatus:
      enum:
      - scheduled
      - active
      - expired
      - revoked
      - used_up
      type: string
    PasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    PatchedMembershipSettingsRequest:
      type: object
      properties:
        showNameOnPanel:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        locale:
          $ref: '#/components/schemas/Locale'
    Platform:
      enum:
      - ios
      - android
      type: string
    Property:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        timezone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - id
      - lat
      - lng
      - name
      - timezone
    ReadyEvent:
      type: object
      description: The stream is subscribed. The client now refetches its state.
      properties:
        type:
          type: string
          const: ready
      required:
      - type
    RelayStatusRequest:
      type: object
      properties:
        entranceId:
          type: string
          format: uuid
        reachable:
          type: boolean
      required:
      - entranceId
      - reachable
    ReplyPreset:
      enum:
      - on_my_way
      - leave_at_door
      - come_back_later
      type: string
    Resource:
      enum:
      - memberships
      - entrances
      - household
      - history
      - passes
      - sessions
      type: string
    Role:
      enum:
      - holder
      - household
      - staff
      type: string
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        platform:
          oneOf:
          - $ref: '#/components/schemas/Platform'
          - $ref: '#/components/schemas/Blank'
        createdAt:
          type: string
          format: date-time
        lastSeenAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastSeenAt
      - platform
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          $ref: '#/components/schemas/Language'
      required:
      - email
    SignalKind:
      enum:
      - offer
      - answer
      - candidate
      type: string
    SiteDeviceKind:
      enum:
      - panel
      - gateway
      type: string
    SnapshotUploadedEvent:
      type: object
      properties:
        type:
          type: string
          const: snapshot_uploaded
        callId:
          type: string
          format: uuid
        snapshotUrl:
          type: string
      required:
      - callId
      - snapshotUrl
      - type
    StreamEvent:
      oneOf:
      - $ref: '#/components/schemas/ReadyEvent'
      - $ref: '#/components/schemas/HeartbeatEvent'
      - $ref: '#/components/schemas/DataChangedEvent'
      - $ref: '#/components/schemas/CallRingingEvent'
      - $ref: '#/components/schemas/CallCancelledEvent'
      - $ref: '#/components/schemas/SnapshotUploadedEvent'
      - $ref: '#/components/schemas/PanelCallUpdatedEvent'
      - $ref: '#/components/schemas/MediaSignalEvent'
      - $ref: '#/components/schemas/EntranceStatusEvent'
      - $ref: '#/components/schemas/DoorOpenedEvent'
      - $ref: '#/components/schemas/UnlockCommandEvent'
      - $ref: '#/components/schemas/GuestArrivedEvent'
    TestRing:
      type: object
      properties:
        callId:
          type: string
          format: uuid
        blocker:
          oneOf:
          - $ref: '#/components/schemas/Blocker'
          - $ref: '#/components/schemas/Null'
      required:
      - blocker
      - callId
    UnlockCommand:
      type: object
      properties:
        commandId:
          type: string
          format: uuid
        entranceId:
          type: string
          format: uuid
      required:
      - commandId
      - entranceId
    UnlockCommandEvent:
      type: object
      properties:
        commandId:
          type: string
          format: uuid
        entranceId:
          type: string
          format: uuid
        type:
          type: string
          const: unlock_command
      required:
      - commandId
      - entranceId
      - type
    UnlockEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        entranceId:
          type: string
          format: uuid
        userId:
          type:
          - string
          - 'null'
          format: uuid
        source:
          $ref: '#/components/schemas/UnlockSource'
        result:
          $ref: '#/components/schemas/UnlockResult'
        messageKey:
          oneOf:
          - $ref: '#/components/schemas/ErrorCode'
          - $ref: '#/components/schemas/Null'
        at:
          type: string
          format: date-time
      required:
      - at
      - entranceId
      - id
      - messageKey
      - result
      - source
      - userId
    UnlockRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
          description: Selects the unit when the user has several at the property.
    UnlockResult:
      enum:
      - ok
      - denied
      - offline
      - timeout
      type: string
    UnlockSource:
      enum:
      - app
      - call
      - pass
      - pin
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        locale:
          $ref: '#/components/schemas/Locale'
        hasPassword:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - email
      - hasPassword
      - id
      - locale
    VerificationRequest:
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
        password:
          type: string
          minLength: 1
          maxLength: 128
        deviceName:
          type: string
          default: ''
          maxLength: 80
        platform:
          $ref: '#/components/schemas/Platform'
      required:
      - email
    VisitorMessage:
      type: object
      properties:
        preset:
          oneOf:
          - $ref: '#/components/schemas/VisitorMessagePreset'
          - $ref: '#/components/schemas/Null'
        text:
          type: string
      required:
      - preset
      - text
    VisitorMessagePreset:
      enum:
      - delivery_left
      - will_return
      - please_call
      type: string
    WeeklyWindow:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: The ISO weekdays on which the window starts. Monday is 1.
          maxItems: 7
          minItems: 1
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        endTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - days
      - endTime
      - startTime
    WeeklyWindowRequest:
      type: object
      properties:
        days:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          description: The ISO weekdays on which the window starts. Monday is 1.
          maxItems: 7
          minItems: 1
        startTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        endTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - days
      - endTime
      - startTime
  securitySchemes:
    gatewayToken:
      type: http
      scheme: bearer
    panelToken:
      type: http
      scheme: bearer
    phoneToken:
      type: http
      scheme: bearer
