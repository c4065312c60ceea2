from brushbook.application_plans.models import ApplicationPlan
from brushbook.bookings.models import Booking
from brushbook.clients.models import Client
from brushbook.looks.models import FaceArea, Look, LookProduct
from brushbook.patch_tests.models import PatchTest, PatchTestResult
from brushbook_dev.demo.looks import WOUND_PLAN
from brushbook_dev.generated_data.dataset import Dataset, Row

AREAS = (FaceArea.SKIN, FaceArea.BROWS, FaceArea.EYES, FaceArea.CHEEKS, FaceArea.LIPS)
SHADE_COUNT = 30
FACE_COLORS = {"skin": "#C89565", "lid_left": "#38877F", "lid_right": "#38877F", "lip_upper": "#9C4A43"}


def generate_looks(dataset: Dataset) -> None:
    """A look for every second booking, a plan for every twentieth, and a patch test for every fifth client."""
    bookings = dataset.rows[Booking]
    looks = [
        _build_row(dataset, booking_id=booking["id"], title="Soft glam", face_colors=FACE_COLORS)
        for booking in bookings[::2]
    ]
    dataset.insert_rows(Look, looks)
    dataset.insert_rows(LookProduct, [_build_product(dataset, look, area) for look in looks for area in AREAS])
    plans = [_build_row(dataset, booking_id=booking["id"], **WOUND_PLAN) for booking in bookings[::20]]
    dataset.insert_rows(ApplicationPlan, plans)
    test_values = {"product": "Adhesive", "result": PatchTestResult.PASSED, "validity_months": 6}
    tests = [
        _build_row(dataset, client_id=client["id"], tested_on=dataset.get_date(-30), **test_values)
        for client in dataset.rows[Client][::5]
    ]
    dataset.insert_rows(PatchTest, tests)


def _build_row(dataset: Dataset, **values: object) -> Row:
    return {"id": dataset.create_id(), "business_id": dataset.business.id, **values}


def _build_product(dataset: Dataset, look: Row, area: FaceArea) -> Row:
    return {
        "id": dataset.create_id(),
        "look_id": look["id"],
        "area": area,
        "name": f"Satin {area}",
        "shade": f"No. {dataset.random.randrange(SHADE_COUNT)}",
        "color": "#C89565",
    }
