"""Extraction through uvicorn and the production ASGI application, on a loopback port."""

import logging
import os
import socket
import sys
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
import uvicorn
from django.db import connection

from config.asgi import application
from samaan.accounts.tokens import issue_token
from samaan.bills.capacity import ocr_queue
from samaan.bills.tests.rendering import create_image, encode_image
from samaan.bills.tests.uploads import read_fixture

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 60
SCAN_COUNT = 4


@pytest.fixture
def http_client(owner, catalog):
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        with httpx.Client(
            base_url=f"http://127.0.0.1:{listener.getsockname()[1]}",
            headers={"Authorization": f"Bearer {issue_token(owner.user)}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client:
            yield client
        server.should_exit = True
        thread.join()


@pytest.fixture
def written_paths(monkeypatch):
    """The files that any thread opens for writing, including unnamed temporary ones."""
    monkeypatch.setattr(sys, "dont_write_bytecode", True)
    paths = []
    is_recording = True

    def record_write(event, arguments):
        if is_recording and event == "open" and arguments[2] & (os.O_WRONLY | os.O_RDWR):
            paths.append(arguments[0])

    sys.addaudithook(record_write)
    yield paths
    # An audit hook cannot be removed.
    is_recording = False


def post_page(client, page):
    return client.post("/bills/extract", files={"pages": ("bill.jpg", page)})


def post_ten_megabyte_photo(client):
    # A decoder ignores what follows the end of a JPEG image.
    return post_page(client, read_fixture("five-line-grocery.jpg").ljust(10 * 1024 * 1024, b"\0"))


def test_ten_megabyte_upload_creates_no_file(http_client, written_paths):
    response = post_ten_megabyte_photo(http_client)

    assert response.json()["totalPaise"] == 90_000
    assert written_paths == []


def test_ten_megabyte_upload_logs_no_bill_content(http_client, caplog, capfd):
    caplog.set_level(logging.DEBUG)

    post_ten_megabyte_photo(http_client).raise_for_status()

    output = "".join([caplog.text, *capfd.readouterr()]).lower()
    assert "/bills/extract" in output
    assert [text for text in ("annapurna", "toor", "900.00", "jfif") if text in output] == []


def test_four_simultaneous_scans_leave_other_requests_responsive(http_client, monkeypatch):
    all_arrived = threading.Barrier(SCAN_COUNT + 1, timeout=TIMEOUT_SECONDS)
    may_continue = threading.Event()
    acquire_queue = ocr_queue.acquire

    def pause_before_queue():
        all_arrived.wait()
        may_continue.wait(TIMEOUT_SECONDS)
        return acquire_queue()

    monkeypatch.setattr(ocr_queue, "acquire", pause_before_queue)
    page = encode_image(create_image("Sugar 1kg     48.00\nTotal         48.00"))

    with ThreadPoolExecutor(SCAN_COUNT) as executor:
        scans = [executor.submit(post_page, http_client, page) for _ in range(SCAN_COUNT)]
        all_arrived.wait()
        pool_statistics = connection.pool.get_stats()
        other_response = http_client.get("/sync?since=0")
        may_continue.set()

    assert other_response.status_code == 200
    assert pool_statistics["pool_size"] - pool_statistics["pool_available"] < SCAN_COUNT
    assert [scan.result().json()["totalPaise"] for scan in scans] == [4800] * SCAN_COUNT
