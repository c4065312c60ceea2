from brushbook.services.models import Service
from brushbook_dev.generated_data.dataset import Dataset

SERVICE_COUNT = 8


def generate_services(dataset: Dataset) -> None:
    rows = [
        {
            "id": dataset.create_id(),
            "business_id": dataset.business.id,
            "name": f"Makeup service {index + 1}",
            "description": "Skin preparation, long-wear makeup and lashes.",
            "duration_min": 60,
            "buffer_min": 15,
            "price_cents": dataset.random.randrange(8_000, 40_000, 500),
            "sort": index,
        }
        for index in range(SERVICE_COUNT)
    ]
    dataset.insert_rows(Service, rows)
