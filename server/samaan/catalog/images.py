"""Resolves an image key to its imported photo, or else to the illustration that ships."""

from pathlib import Path

from samaan.catalog.choices import ImageCollection
from samaan.catalog.photo_store import Photo, get_photos

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"


def get_photo(collection: str, image_key: str) -> Photo | None:
    return get_photos().get((collection, image_key))


def get_image_url(collection: str, image_key: str) -> str:
    photo = get_photo(collection, image_key)
    return photo.image_url if photo else f"/images/{collection}/{image_key}.webp"


def get_product_image_url(image_key: str) -> str:
    return get_image_url(ImageCollection.PRODUCTS, image_key)


def get_recipe_image_url(image_key: str) -> str:
    return get_image_url(ImageCollection.RECIPES, image_key)


def get_category_image_key(category: str) -> str:
    return f"category-{category.replace('_', '-')}"
