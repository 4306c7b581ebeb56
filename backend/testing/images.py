from io import BytesIO

from PIL import Image


def encode_image(size=(64, 48), format="JPEG"):
    buffer = BytesIO()
    Image.new("RGB", size, "teal").save(buffer, format)
    return buffer.getvalue()
