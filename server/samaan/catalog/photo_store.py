"""Imported photos: content-addressed files and one manifest under settings.PHOTO_DIRECTORY."""

import json
from collections.abc import Mapping
from dataclasses import asdict, dataclass
from functools import lru_cache
from pathlib import Path

from django.conf import settings

MANIFEST_NAME = "manifest.json"
DIGEST_LENGTH = 12
IMAGE_STEM_PATTERN = r"(?:products|recipes)/[a-z0-9-]{1,80}"


@dataclass(frozen=True, slots=True)
class Photo:
    collection: str
    image_key: str
    digest: str
    subject: str
    author: str
    license: str
    source_url: str

    @property
    def relative_path(self) -> str:
        return f"{self.collection}/{self.image_key}.{self.digest}.webp"

    @property
    def image_url(self) -> str:
        return f"/images/photos/{self.relative_path}"


PhotoIndex = Mapping[tuple[str, str], Photo]


@lru_cache(maxsize=1)
def read_manifest(path: Path, file_version: tuple[int, int]) -> PhotoIndex:
    """`file_version` is only a cache key."""
    photos = (Photo(**entry) for entry in json.loads(path.read_bytes()))
    return {(photo.collection, photo.image_key): photo for photo in photos}


@lru_cache(maxsize=1)
def get_manifest_path(photo_directory: Path) -> Path:
    """Cached because every image URL needs it, and joining paths takes longer than the stat."""
    return photo_directory / MANIFEST_NAME


def get_photos() -> PhotoIndex:
    """Return photos by (collection, image_key). One stat call detects another process's import."""
    path = get_manifest_path(settings.PHOTO_DIRECTORY)
    try:
        file_status = path.stat()
    except FileNotFoundError:
        return {}
    return read_manifest(path, (file_status.st_ino, file_status.st_mtime_ns))


def write_atomically(relative_path: str, content: bytes) -> None:
    path = settings.PHOTO_DIRECTORY / relative_path
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)


def publish_photos(content_by_photo: Mapping[Photo, bytes]) -> None:
    """Add photos to the store. None is in use until the final write replaces the manifest."""
    photos = dict(get_photos())
    for photo, content in content_by_photo.items():
        write_atomically(photo.relative_path, content)
        photos[photo.collection, photo.image_key] = photo
    entries = [asdict(photo) for photo in photos.values()]
    write_atomically(MANIFEST_NAME, json.dumps(entries).encode())
