"""Signs ID tokens with a generated key, and serves its certificate as Google serves its own."""

import json
import time
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import crypt, jwt

CLIENT_IDS = ["android-client-id", "ios-client-id"]
KEY_ID = "test-key"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


PRIVATE_KEY = generate_private_key()


def build_certificate_pem():
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "test")])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(PRIVATE_KEY.public_key())
        .serial_number(1)
        .not_valid_before(now)
        .not_valid_after(now + timedelta(days=1))
        .sign(PRIVATE_KEY, hashes.SHA256())
    )
    return certificate.public_bytes(serialization.Encoding.PEM).decode()


def sign_id_token(*, private_key=PRIVATE_KEY, age_seconds=0, **claim_overrides):
    issued_at = int(time.time()) - age_seconds
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_IDS[0],
        "sub": "100000000000000000001",
        "iat": issued_at,
        "exp": issued_at + 3600,
        "name": "Ananya Rao",
        "email": "ananya@example.com",
        "email_verified": True,
        **claim_overrides,
    }
    return jwt.encode(crypt.RSASigner(private_key, KEY_ID), claims).decode()


class CertificateHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        body = json.dumps({KEY_ID: build_certificate_pem()}).encode()
        self.send_response(self.server.status_code)
        self.send_header("Cache-Control", "public, max-age=3600")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def run_certificate_server():
    with HTTPServer(("127.0.0.1", 0), CertificateHandler) as server:
        server.request_count = 0
        server.status_code = 200
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
