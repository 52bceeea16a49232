"""Loopback stand-ins for APNs and FCM, written from the gateways' documentation."""

import asyncio
import json
from collections import deque
from dataclasses import dataclass

import h2.config
import h2.connection
import h2.events
import jwt
from aiohttp import web
from h2.settings import SettingCodes, Settings

TOKEN_AUDIENCE = "https://oauth2.googleapis.com/token"


@dataclass
class RecordedRequest:
    path: str
    headers: dict
    body: dict


class ApnsMock:
    """Speaks HTTP/2 only. Like APNs, it allows one stream until it has answered a request."""

    def __init__(self):
        self.requests = []
        # (status, reason) for the next requests. Afterwards the answer is 200.
        self.failures = deque()

    def create_protocol(self):
        return _ApnsConnection(self)


class _ApnsConnection(asyncio.Protocol):
    def __init__(self, mock):
        self.mock = mock
        self.streams = {}
        self.connection = h2.connection.H2Connection(
            h2.config.H2Configuration(client_side=False, header_encoding="utf-8")
        )
        self.connection.local_settings = Settings(
            client=False, initial_values={SettingCodes.MAX_CONCURRENT_STREAMS: 1}
        )

    def connection_made(self, transport):
        self.transport = transport
        self.connection.initiate_connection()
        transport.write(self.connection.data_to_send())

    def data_received(self, data):
        for event in self.connection.receive_data(data):
            if isinstance(event, h2.events.RequestReceived):
                self.streams[event.stream_id] = (dict(event.headers), bytearray())
            elif isinstance(event, h2.events.DataReceived):
                self.streams[event.stream_id][1].extend(event.data)
                self.connection.acknowledge_received_data(len(event.data), event.stream_id)
            elif isinstance(event, h2.events.StreamEnded):
                self.answer_request(event.stream_id)
        self.transport.write(self.connection.data_to_send())

    def answer_request(self, stream_id):
        headers, body = self.streams.pop(stream_id)
        self.mock.requests.append(RecordedRequest(headers[":path"], headers, json.loads(body)))
        status, reason = self.mock.failures.popleft() if self.mock.failures else (200, None)
        self.connection.send_headers(stream_id, [(":status", str(status))])
        response_body = json.dumps({"reason": reason}).encode() if reason else b""
        self.connection.send_data(stream_id, response_body, end_stream=True)
        if stream_id == 1:
            self.connection.update_settings({SettingCodes.MAX_CONCURRENT_STREAMS: 1000})


class FcmMock:
    """Google's token endpoint, which verifies the assertion, and FCM's send endpoint."""

    def __init__(self, public_key):
        self.public_key = public_key
        self.assertions = []
        self.assertion_headers = []
        self.token_request_count = 0
        self.is_authorization_refused = False
        self.requests = []
        # Responses for the next send requests. Afterwards the answer is 200.
        self.failures = deque()
        self.application = web.Application()
        self.application.router.add_post("/token", self.issue_token)
        self.application.router.add_post("/v1/projects/{id}/messages:send", self.accept_message)

    async def issue_token(self, request):
        self.token_request_count += 1
        form = await request.post()
        is_jwt_grant = form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        if self.is_authorization_refused or not is_jwt_grant:
            return web.json_response({"error": "invalid_grant"}, status=400)
        self.assertions.append(
            jwt.decode(form["assertion"], self.public_key, ["RS256"], audience=TOKEN_AUDIENCE)
        )
        self.assertion_headers.append(jwt.get_unverified_header(form["assertion"]))
        token = f"access-{len(self.assertions)}"
        return web.json_response(
            {"access_token": token, "expires_in": 3599, "token_type": "Bearer"}
        )

    async def accept_message(self, request):
        self.requests.append(RecordedRequest(request.path, request.headers, await request.json()))
        return self.failures.popleft() if self.failures else web.json_response({"name": "sent"})

    def add_failure(self, status_code, status, error_code=None, headers=None):
        detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
        details = [detail | {"errorCode": error_code}] if error_code else []
        body = {"error": {"code": status_code, "status": status, "details": details}}
        self.failures.append(web.json_response(body, status=status_code, headers=headers))
