import struct
import uuid
from io import BytesIO
from typing import IO, Any

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.db import models
from PIL import Image, ImageOps

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 80
PUBLIC_IMAGE_EDGE_PIXELS = 1400

# Pillow's decoders raise all of these on corrupt input.
DECODE_ERRORS = (OSError, ValueError, SyntaxError, IndexError, TypeError, struct.error)


def decode_image(file: IO[bytes], max_edge_pixels: int) -> Image.Image:
    """Return `file` as an upright RGB image within `max_edge_pixels`, without metadata."""
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        source.thumbnail((max_edge_pixels, max_edge_pixels))
        ImageOps.exif_transpose(source, in_place=True)
        image = remove_transparency(source)
    except Image.DecompressionBombError as error:
        message = f"The image has more than {MAX_PIXEL_COUNT // 1_000_000} megapixels."
        raise ValidationError(message, code="too_many_pixels") from error
    except DECODE_ERRORS as error:
        message = "The file is not a complete JPEG, PNG or WebP image."
        raise ValidationError(message, code="invalid_image") from error
    image.info.clear()
    return image


def remove_transparency(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA"))
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def build_public_image_path(instance: models.Model, filename: str) -> str:
    return f"images/{uuid.uuid4()}.jpg"


class PublicImageField(models.ImageField):
    """An image that is stored as a phone-sized JPEG and served without authentication."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        kwargs["upload_to"] = build_public_image_path
        super().__init__(*args, **kwargs)

    def clean(self, value: Any, model_instance: models.Model | None) -> Any:
        """Replace a new upload with its phone-sized JPEG."""
        value = super().clean(value, model_instance)
        is_stored = value.name.startswith("images/") and self.storage.exists(value.name)
        return value if is_stored else convert_public_image(value)


def convert_public_image(file: IO[bytes]) -> ContentFile[bytes]:
    return ContentFile(encode_jpeg(decode_image(file, PUBLIC_IMAGE_EDGE_PIXELS)), name="image.jpg")
