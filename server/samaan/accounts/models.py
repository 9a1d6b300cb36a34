import uuid

from django.db import models

MAX_USER_NAME_LENGTH = 80
MAX_UPI_ID_LENGTH = 100


class User(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    auth_subject = models.CharField(max_length=255, unique=True)
    name = models.CharField(max_length=MAX_USER_NAME_LENGTH)
    email = models.EmailField(blank=True)
    avatar_url = models.TextField(blank=True)
    upi_id = models.CharField(max_length=MAX_UPI_ID_LENGTH, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    # DRF's permissions and throttles read this attribute.
    is_authenticated = True


class DeviceToken(models.Model):
    """One signed-in device. Only the SHA-256 digest of its bearer token is stored."""

    digest = models.CharField(max_length=64, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)
