"""The operation types of POST /sync. The dispatcher and the OpenAPI union both read this table."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from rest_framework.serializers import Serializer

from samaan.pantry.serializers.cart import (
    CreateCartLineSerializer,
    DismissSuggestionSerializer,
    FinishOldStockSerializer,
    StockCartLineSerializer,
    UpdateCartLineSerializer,
)
from samaan.pantry.serializers.items import (
    CreateItemSerializer,
    RowIdSerializer,
    UpdateItemSerializer,
)
from samaan.pantry.serializers.stock import CreateStockEventSerializer
from samaan.pantry.services.cart import (
    create_cart_line,
    delete_cart_line,
    finish_old_stock,
    stock_cart_line,
    update_cart_line,
)
from samaan.pantry.services.items import create_item, delete_item, update_item
from samaan.pantry.services.stock import create_stock_event, void_stock_event
from samaan.pantry.services.suggestions import dismiss_suggestion
from samaan.sync.queued_expenses import (
    QueuedExpenseSerializer,
    discard_expense,
    save_queued_expense,
)


@dataclass(frozen=True)
class OperationHandler:
    payload_serializer: type[Serializer[Any]]
    # Called as service(change, actor, **validated_payload).
    service: Callable[..., object]


HANDLER_BY_OPERATION_TYPE = {
    "create_item": OperationHandler(CreateItemSerializer, create_item),
    "update_item": OperationHandler(UpdateItemSerializer, update_item),
    "delete_item": OperationHandler(RowIdSerializer, delete_item),
    "create_stock_event": OperationHandler(CreateStockEventSerializer, create_stock_event),
    "void_stock_event": OperationHandler(RowIdSerializer, void_stock_event),
    "create_cart_line": OperationHandler(CreateCartLineSerializer, create_cart_line),
    "update_cart_line": OperationHandler(UpdateCartLineSerializer, update_cart_line),
    "delete_cart_line": OperationHandler(RowIdSerializer, delete_cart_line),
    "stock_cart_line": OperationHandler(StockCartLineSerializer, stock_cart_line),
    "finish_old_stock": OperationHandler(FinishOldStockSerializer, finish_old_stock),
    "dismiss_suggestion": OperationHandler(DismissSuggestionSerializer, dismiss_suggestion),
    "create_expense": OperationHandler(QueuedExpenseSerializer, save_queued_expense),
    "discard_expense": OperationHandler(RowIdSerializer, discard_expense),
}
