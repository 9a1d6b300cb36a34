from django.db import models

from samaan.households.models import Household, Participant

MAX_OPERATION_ID_LENGTH = 64


class OperationStatus(models.TextChoices):
    APPLIED = "applied"
    REJECTED = "rejected"


class OperationRecord(models.Model):
    """The result of an operation, stored in the transaction that applied or rejected it."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    participant = models.ForeignKey(Participant, on_delete=models.CASCADE, db_index=False)
    operation_id = models.CharField(max_length=MAX_OPERATION_ID_LENGTH)
    # Empty when applied. It is text because a message can quote a NUL, which jsonb refuses.
    error_json = models.TextField(blank=True)
    # The time of an applied operation on the phone's clock, and on the server's.
    client_time = models.DateTimeField(null=True)
    server_time = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["household", "operation_id"], name="one_record_per_operation"
            )
        ]
        indexes = [models.Index(fields=["participant", "id"], name="operation_record_order")]
