"""Validates an uploaded image, and re-encodes its pixels without its metadata."""

from io import BytesIO

from PIL import Image, ImageOps

from kitroll.errors import ErrorCode, RequestError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
STORED_SIZE = (1280, 1280)
JPEG_QUALITY = 85


def reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scale 16-bit grayscale to 8 bits. `convert` alone clips each value to 255."""
    return image.point(lambda value: value / 257).convert("L") if image.mode == "I;16" else image


def decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels, scaled down to fit STORED_SIZE."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Opening reads only the header, so this precedes any allocation for pixels.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            pixels = reduce_bit_depth(image)
            pixels.thumbnail(STORED_SIZE)
            return ImageOps.exif_transpose(pixels).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"image exceeds the limit of {MAX_PIXEL_COUNT} pixels"
        raise RequestError(ErrorCode.LIMIT_EXCEEDED, message) from error
    except Exception as error:
        # Pillow has no base exception: damaged pixels and damaged EXIF raise many built-in types.
        message = f"file is not a valid image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise RequestError(ErrorCode.INVALID_IMAGE, message) from error


def sanitize_image(content: bytes) -> bytes:
    """Return a JPEG that holds only the image's pixels, on white where it was transparent."""
    image = decode_image(content)
    # A new image inherits no EXIF, XMP, comment or color profile.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
