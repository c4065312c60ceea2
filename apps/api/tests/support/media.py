from io import BytesIO

from PIL import ExifTags, Image, ImageCms

ICC_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
PDF_CONTENT = b"%PDF-1.7\n1 0 obj<<>>endobj\n%%EOF\n"


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "tan")).save(output, image_format, **options)
    return output.getvalue()


def build_exif(orientation=1, description=""):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = description
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (41.0, 55.0, 0.0)}
    return exif.tobytes()


def post_file(artist, content, headers=None, **form):
    return artist.post("/media", data={"file": (BytesIO(content), "upload.jpg"), **form}, headers=headers)


def upload_image(artist, content=None, **options):
    response = post_file(artist, content or encode_image(), **options)
    assert response.status_code == 201, response.json
    return response.json


def download_image(http, url):
    response = http.get(url)
    assert response.status_code == 200, response.json
    return Image.open(BytesIO(response.data))


def create_photo(artist, **values):
    if "media_id" not in values:
        values["media_id"] = upload_image(artist)["media_id"]
    return artist.create("/photos", values)


def create_portfolio_item(artist, **values):
    if "photo_id" not in values:
        values["photo_id"] = create_photo(artist)["id"]
    return artist.create("/portfolio-items", {"caption": "Soft bronze", **values})


def list_stored_files(config, artist):
    return [path for path in (config.media_directory / artist.business["id"]).rglob("*") if path.is_file()]
