from brushbook.clients.models import Client
from brushbook.clients.normalization import normalize_text
from brushbook_dev.generated_data.dataset import Dataset, Row

GIVEN_NAMES = ("Amara", "Camille", "Dana", "Hana", "Imani", "Lena", "Noor", "Odile", "Priya", "Sofía", "Tess", "Zuri")
SYLLABLES = ("al", "ber", "co", "dan", "es", "fi", "gar", "ha", "ito", "ka", "lin", "mo", "na", "rey", "son", "vé")


def generate_clients(dataset: Dataset) -> None:
    dataset.insert_rows(Client, [_build_client(dataset, index) for index in range(dataset.size.client_count)])


def _build_client(dataset: Dataset, index: int) -> Row:
    random = dataset.random
    name = f"{random.choice(GIVEN_NAMES)} {''.join(random.choices(SYLLABLES, k=3)).capitalize()}"
    return {
        "id": dataset.create_id(),
        "business_id": dataset.business.id,
        "name": name,
        "normalized_name": normalize_text(name),
        "email": f"client-{index}@example.com",
        "phone": f"+1518555{index:04d}",
        "skin_type": random.choice(["Dry", "Normal", "Oily", "Combination"]),
        "allergies": random.choice(["", "", "", "Latex"]),
        "preferences": "Soft bronze eyes and a berry lip.",
    }
