"""Does the one-time work of a process before its first request."""

import gc
import logging

from django.db import DatabaseError, connection
from django.urls import resolve

from samaan.catalog.search import search_products

logger = logging.getLogger(__name__)


def warm_up_process() -> None:
    # Imports every view.
    resolve("/health")
    try:
        # Builds the catalog's index.
        search_products("milk", limit=1)
    except DatabaseError as error:
        logger.warning("The catalog index is deferred to its first use: %s", error)
    finally:
        connection.close()
    # The collector would otherwise traverse these long-lived objects during requests.
    gc.collect()
    gc.freeze()
