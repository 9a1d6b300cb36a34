"""Bounds the OCR work of one process, so that scans cannot starve other requests."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager

from samaan.bills.errors import ExtractorBusyError


class SerialQueue:
    """Runs one job at a time, and refuses a job that would wait too long."""

    def __init__(self, max_job_count: int, timeout_seconds: float) -> None:
        self._slots = threading.BoundedSemaphore(max_job_count)
        self._running = threading.Lock()
        self._timeout_seconds = timeout_seconds

    @contextmanager
    def acquire(self) -> Iterator[None]:
        if not self._slots.acquire(blocking=False):
            raise ExtractorBusyError
        try:
            if not self._running.acquire(timeout=self._timeout_seconds):
                raise ExtractorBusyError
            try:
                yield
            finally:
                self._running.release()
        finally:
            self._slots.release()


# Each job holds one of the server's request threads, and the app gives up after 30 s.
ocr_queue = SerialQueue(max_job_count=4, timeout_seconds=25)
